import { isPlainObject } from 'es-toolkit/predicate';
import * as v from 'valibot';
import { addDays } from '../../calendar';
import {
  definitionOf,
  isClean,
  isTable,
  parseEntry,
  foldName,
  TABLES,
  type Entry,
  type Table,
} from '../../journal';
import { checksumOf, EXPORT_FORMAT, EXPORT_VERSION, MANIFEST_FILE, PROFILE_FILE } from '../export-format';
import { isDaily, keyOf, RESTORED_TABLES } from '../tables';
import { outOfRange } from './dates';
import { refuseIfTooManyValues } from './json';
import { FILE_LIMITS, refuseOver } from './limits';
import { emptyReading, quoted, UnreadableFile, type Reading, type ReadOptions } from './reading';
import { textOf, withoutMark } from './text';
import { damagedZip, unpack } from './zip-file';

/** Written for the person to read, and worked out again after an import. */
const DERIVED_FIELDS = ['updatedAt', 'pattern', 'suggestion'];
const FROM_LATER_VERSION = 'from a later version, and not imported. Update the app before you import';

const MANIFEST = v.object({
  format: v.literal(EXPORT_FORMAT),
  version: v.number(),
  readableFrom: v.optional(v.number(), 1),
  crc32: v.optional(v.record(v.string(), v.number()), {}),
});

function notAnExport(paths: string[]): UnreadableFile {
  const has = (pattern: RegExp) => paths.some((path) => pattern.test(path));
  const message = has(/^(xl\/|Index\/|content\.xml)/)
    ? 'This kind of workbook cannot be read. Save it as .xlsx or “CSV UTF-8”, and choose that file.'
    : has(/backup\.daylio$/)
      ? 'This is a Daylio backup. In Daylio, export your entries as CSV, and choose that file.'
      : 'This ZIP is not an export from this app. If it holds a CSV file, unpack it and choose that file.';
  return new UnreadableFile('unknownFormat', message);
}

/** Finds the export in any folder, since some browsers unpack a download and people then pack it again. */
function openArchive(bytes: Uint8Array, paths: string[]) {
  const manifestPath = paths.find((path) => `/${path}`.endsWith(`/${MANIFEST_FILE}`));
  if (!manifestPath) throw notAnExport(paths);
  const pathOf = (file: string) => manifestPath.slice(0, -MANIFEST_FILE.length) + file;
  const open = (file: string): { json: unknown; checksum: number } => {
    const path = pathOf(file);
    const content = unpack(bytes, (name) => name === path, FILE_LIMITS.exportBytes)[path];
    if (!content) throw damagedZip(`${file} is missing`);
    refuseIfTooManyValues(content);
    try {
      return { json: JSON.parse(textOf(content)), checksum: checksumOf(withoutMark(content)) };
    } catch {
      throw damagedZip(`${file} cannot be read`);
    }
  };
  const manifest = v.safeParse(MANIFEST, open(MANIFEST_FILE).json);
  if (!manifest.success) throw notAnExport(paths);
  if (manifest.output.readableFrom > EXPORT_VERSION) {
    throw new UnreadableFile(
      'unknownFormat',
      `This export has format version ${manifest.output.version}, and this app reads version ${EXPORT_VERSION}. Update the app.`,
    );
  }
  const checksums = manifest.output.crc32;
  /** An older export lacks the tables that came after it. A file that it lists and has lost is damage. */
  const has = (file: string) => file in checksums || paths.includes(pathOf(file));
  return { open, has, checksums, isOlder: manifest.output.version < EXPORT_VERSION };
}

const reasonOf = ([issue]: readonly v.BaseIssue<unknown>[]) =>
  issue?.type === 'check'
    ? `${v.getDotPath(issue) ?? 'it'} ${issue.message}`
    : `${(issue && v.getDotPath(issue)) ?? 'it'} is missing or not valid`;

const isStorable = (value: unknown) => typeof value !== 'string' || isClean(value);

/** Scores are not read: they follow from the entries. */
export function readArchive(bytes: Uint8Array, paths: string[], options: ReadOptions): Reading {
  const { open, has, checksums, isOlder } = openArchive(bytes, paths);
  const reading = emptyReading('export');
  // The export may come from a time zone where it is already tomorrow, and hold a goal for the day after.
  const latest = options.today && addDays(options.today, 2);
  const keys = new Map(TABLES.map((table) => [table, new Set<string>()]));

  const objection = (table: Table, entry: Entry<Table>, key: string): string | null => {
    if (!Object.values(entry).every(isStorable)) return 'it holds characters that cannot be stored';
    if (table === 'taglogs' && 'tagId' in entry && !keys.get('tags')!.has(String(entry.tagId)))
      return 'its tag is not in the export';
    if (table === 'tags' && 'name' in entry && !foldName(entry.name)) return 'its name is empty';
    if (keys.get(table)!.has(key)) return 'it repeats an earlier entry';
    return isDaily(table) && 'localDate' in entry ? outOfRange(entry.localDate, latest) : null;
  };
  const take = (table: Table, row: unknown, file: string, line: number) => {
    const parsed = parseEntry(table, row);
    if (!parsed.success) return void reading.problems.push({ file, line, reason: reasonOf(parsed.issues) });
    const key = keyOf(table, parsed.output);
    const reason = objection(table, parsed.output, key);
    if (reason !== null) return void reading.problems.push({ file, line, reason });
    keys.get(table)!.add(key);
    (reading.entries[table] as Entry<Table>[]).push(parsed.output);
    reading.taken++;
  };

  for (const table of RESTORED_TABLES) {
    const file = `${table}.json`;
    if (!has(file)) continue;
    const { json: rows, checksum } = open(file);
    if (!Array.isArray(rows)) throw damagedZip(`${file} is not a list`);
    if (table === 'tags') refuseOver(rows.length, FILE_LIMITS.exportTags, 'different tags');
    refuseOver(reading.taken + reading.problems.length + rows.length, FILE_LIMITS.entries, 'entries');
    // An export has one entry a line, under the opening bracket.
    rows.forEach((row, index) => take(table, row, file, index + 2));
    const known = [...Object.keys(definitionOf(table).fields), ...DERIVED_FIELDS];
    if (!isOlder && isPlainObject(rows[0]) && Object.keys(rows[0]).some((field) => !known.includes(field))) {
      reading.notes.push({ file, line: 1, reason: `some of its fields are ${FROM_LATER_VERSION}` });
    }
    if (checksums[file] !== checksum) {
      reading.notes.push({ file, line: 1, reason: 'this file has been edited or damaged since the export' });
    }
  }
  for (const file of Object.keys(checksums).slice(0, FILE_LIMITS.zipEntries)) {
    if (file === 'scores.json' || isTable(file.replace(/\.json$/, ''))) continue;
    reading.notes.push({ file: MANIFEST_FILE, line: 1, reason: `${quoted(file)} is ${FROM_LATER_VERSION}` });
  }
  take('settings', open(PROFILE_FILE).json, PROFILE_FILE, 1);
  return reading;
}
