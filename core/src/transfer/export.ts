import { utf8 } from '@scure/base';
import { sortBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import Papa from 'papaparse';
import { insightWords } from '../insights';
import { DEFAULT_SETTINGS, definitionOf, journalOf, signed } from '../journal';
import type { Entries, Table } from '../journal';
import { historyOf, scoresOf } from '../scoring';
import { wallClockAt } from '../calendar';
import {
  checksumOf,
  EXPORT_FORMAT,
  EXPORT_VERSION,
  MANIFEST_FILE,
  PROFILE_FILE,
  READABLE_FROM,
} from './export-format';
import { RESTORED_TABLES, tableName } from './tables';

export interface ExportFile {
  name: string;
  text: string;
}

/** What the device knows of the account. Only the id and the address are certain to be there offline. */
export interface Profile {
  userId: string;
  email: string;
  createdAt: string | null;
  role: string | null;
  organisation: string | null;
}

const EXPORTED_TABLES = [...RESTORED_TABLES, 'imports'] as const;

const DESCRIPTION = `Your Burnout Score Tracker data (format version ${EXPORT_VERSION})

${EXPORTED_TABLES.map((table) => table.padEnd(16) + tableName(table)).join('\n')}
scores          The score of each day from 0 to 100, where higher is more strain, and its factors
profile         Your account and settings

Ratings go from 1 (worst) to 5 (best).

Each comes twice. The JSON file is exact. The CSV file is for spreadsheets: there, text that
starts like a formula has an apostrophe before it, so that it is not run.

To restore everything, choose this ZIP under Settings > Import.
These files are not encrypted, so keep them somewhere private.
`;

// Papa's own pattern misses text with a line break in it. Some spreadsheets skip spaces and take wide signs.
const FORMULA = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark. */
export function csvOf(fields: string[], rows: object[]): string {
  const cellOf = (value: unknown) => (value && typeof value === 'object' ? JSON.stringify(value) : value);
  const data = rows.map((row) => fields.map((field) => cellOf(row[field as keyof typeof row])));
  const quotes = (value: unknown) => typeof value === 'string' && /[;\t]/.test(value);
  return `\ufeff${Papa.unparse([fields, ...data], { escapeFormulae: FORMULA, quotes })}\r\n`;
}

/** One entry a line, so that a message about an entry can give its line. */
function jsonOf(fields: string[], rows: object[]): string {
  const lines = rows.map((row) => `\n${JSON.stringify(pick(row as Record<string, unknown>, fields))}`);
  return `[${lines.join(',')}\n]\n`;
}

function fieldsOf(table: Table | 'scores'): string[] {
  if (table === 'scores') return ['localDate', 'value', 'band', 'trend', 'factors'];
  const words = table === 'insights' ? ['pattern', 'suggestion'] : [];
  return [...Object.keys(definitionOf(table).fields), ...words, 'updatedAt'];
}

const oldestFirst = (rows: readonly object[]) =>
  sortBy(rows, [(row) => ('localDate' in row ? row.localDate : '')]);

/** Each file is made when it is asked for, so that one can be packed or written before the next is in memory. */
export function* exportFiles(entries: Entries, profile: Profile, exportedAt: string): Generator<ExportFile> {
  const names = new Map(entries.tags.map((tag) => [tag.id, tag.name]));
  const taglogs = entries.taglogs.filter((log) => names.has(log.tagId));
  const scores = scoresOf(historyOf(journalOf(entries).days));
  const insights = entries.insights.map((insight) => ({
    ...insight,
    ...insightWords(insight, entries.tags),
  }));
  const tables = { ...entries, taglogs, scores, insights };
  const inSpreadsheet: Partial<Record<Table | 'scores', object[]>> = {
    taglogs: taglogs.map((log) => ({ ...log, tagName: names.get(log.tagId) })),
    scores: scores.map((score) => ({
      ...score,
      factors: score.factors.map(({ key, points }) => `${key} ${signed(points)}`).join(' | '),
    })),
  };

  const rows: Record<string, number> = {};
  const crc32: Record<string, number> = {};
  for (const table of [...EXPORTED_TABLES, 'scores'] as const) {
    const fields = fieldsOf(table);
    const columns = table === 'taglogs' ? ['tagName', ...fields] : fields;
    rows[table] = tables[table].length;
    const text = jsonOf(fields, oldestFirst(tables[table]));
    yield { name: `${table}.json`, text };
    crc32[`${table}.json`] = checksumOf(utf8.decode(text));
    yield {
      name: `${table}.csv`,
      text: csvOf(columns, oldestFirst(inSpreadsheet[table] ?? tables[table])),
    };
  }

  const account = { ...profile, ...(entries.settings[0] ?? DEFAULT_SETTINGS) };
  const accountFields = [...Object.keys(profile), ...Object.keys(DEFAULT_SETTINGS)];
  const manifest = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    readableFrom: READABLE_FROM,
    exportedAt,
    rows,
    crc32,
  };
  yield* [
    {
      name: PROFILE_FILE,
      text: `${JSON.stringify(pick(account as Record<string, unknown>, accountFields), null, 2)}\n`,
    },
    { name: 'profile.csv', text: csvOf(accountFields, [account]) },
    { name: MANIFEST_FILE, text: `${JSON.stringify(manifest, null, 2)}\n` },
    { name: 'README.txt', text: DESCRIPTION },
  ];
}

export const exportNameAt = (now: Date) => `burnout-tracker-${wallClockAt(now).date}.zip`;
