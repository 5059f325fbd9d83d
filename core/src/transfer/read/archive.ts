import { unzipSync, type UnzipFileFilter } from 'fflate';
import * as v from 'valibot';
import { addDays } from '../../calendar';
import { cleanText, foldName, parseEntry, type Entry, type Table } from '../../journal';
import { forEachPausing } from '../../store';
import { checksumOf, EXPORT_FORMAT, EXPORT_VERSION, MANIFEST_FILE, PROFILE_FILE } from '../export-format';
import { keyOf, RESTORED_TABLES } from '../tables';
import { outOfRange } from './dates';
import { emptyReading, refuseIfTooLarge, UnreadableFile, type Reading, type ReadOptions } from './reading';
import { textOf } from './text';

const MAX_ZIP_ENTRIES = 1000;

const MANIFEST = v.object({
  format: v.literal(EXPORT_FORMAT),
  version: v.number(),
  crc32: v.optional(v.record(v.string(), v.number()), {}),
});

const damaged = (what: string) =>
  new UnreadableFile('cutOff', `This ZIP is cut off or damaged: ${what}. Download or export it again.`);

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2]! < 0x08;
}

function unzip(bytes: Uint8Array, filter: UnzipFileFilter) {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw error instanceof UnreadableFile ? error : damaged('it cannot be unpacked');
  }
}

/** Reads only the ZIP's directory. fflate unpacks no more than the sizes given there. */
function pathsIn(bytes: Uint8Array): string[] {
  const paths: string[] = [];
  let unpacked = 0;
  unzip(bytes, ({ name, size, originalSize }) => {
    refuseIfTooLarge((unpacked += Math.max(size, originalSize)));
    if (paths.push(name) > MAX_ZIP_ENTRIES) throw notAnExport(paths);
    return false;
  });
  return paths;
}

function notAnExport(paths: string[]): UnreadableFile {
  const has = (pattern: RegExp) => paths.some((path) => pattern.test(path));
  const message = has(/^(xl\/|Index\/|content\.xml)/)
    ? 'This is a workbook. Save the sheet as “CSV UTF-8”, and choose that file.'
    : has(/backup\.daylio$/)
      ? 'This is a Daylio backup. In Daylio, export your entries as CSV, and choose that file.'
      : 'This ZIP is not an export from this app. If it holds a CSV file, unpack it and choose that file.';
  return new UnreadableFile('unknownFormat', message);
}

/** Finds the export in any folder, since some browsers unpack a download and people then pack it again. */
function openArchive(bytes: Uint8Array) {
  const paths = pathsIn(bytes);
  const manifestPath = paths.find((path) => `/${path}`.endsWith(`/${MANIFEST_FILE}`));
  if (!manifestPath) throw notAnExport(paths);
  const open = (file: string): { text: string; json: unknown } => {
    const path = manifestPath.slice(0, -MANIFEST_FILE.length) + file;
    const content = unzip(bytes, ({ name }) => name === path)[path];
    if (!content) throw damaged(`${file} is missing`);
    try {
      const text = textOf(content);
      return { text, json: JSON.parse(text) };
    } catch {
      throw damaged(`${file} cannot be read`);
    }
  };
  const manifest = v.safeParse(MANIFEST, open(MANIFEST_FILE).json);
  if (!manifest.success) throw notAnExport(paths);
  if (manifest.output.version !== EXPORT_VERSION) {
    throw new UnreadableFile(
      'unknownFormat',
      `This export has format version ${manifest.output.version}, and this app reads version ${EXPORT_VERSION}. Update the app.`,
    );
  }
  return { open, checksums: manifest.output.crc32 };
}

const reasonOf = ([issue]: readonly v.BaseIssue<unknown>[]) =>
  issue?.type === 'check'
    ? `${v.getDotPath(issue) ?? 'it'} ${issue.message}`
    : `${(issue && v.getDotPath(issue)) ?? 'it'} is missing or not valid`;

const isStorable = (value: unknown) => typeof value !== 'string' || cleanText(value) === value.trim();

/** Scores are not read: they follow from the entries. */
export async function readArchive(bytes: Uint8Array, options: ReadOptions): Promise<Reading> {
  const { open, checksums } = openArchive(bytes);
  const reading = emptyReading('export');
  // The export may come from a time zone where it is already tomorrow.
  const latest = options.today && addDays(options.today, 1);
  const keys = new Set<string>();

  const objection = (table: Table, entry: Entry<Table>): string | null => {
    if (!Object.values(entry).every(isStorable)) return 'it holds characters that cannot be stored';
    if ('tagId' in entry && !keys.has(`tags ${entry.tagId}`)) return 'its tag is not in the export';
    if ('name' in entry && !foldName(entry.name)) return 'its name is empty';
    if (keys.has(`${table} ${keyOf(table, entry)}`)) return 'it repeats an earlier entry';
    return 'localDate' in entry ? outOfRange(entry.localDate, latest) : null;
  };
  const take = (table: Table, row: unknown, file: string, line: number) => {
    const parsed = parseEntry(table, row);
    const reason = parsed.success ? objection(table, parsed.output) : reasonOf(parsed.issues);
    if (reason !== null) reading.problems.push({ file, line, reason });
    else if (parsed.success) {
      keys.add(`${table} ${keyOf(table, parsed.output)}`);
      (reading.entries[table] as Entry<Table>[]).push(parsed.output);
      reading.taken++;
    }
  };

  for (const table of RESTORED_TABLES) {
    await options.pause();
    const file = `${table}.json`;
    const { text, json: rows } = open(file);
    if (!Array.isArray(rows)) throw damaged(`${file} is not a list`);
    // An export has one entry a line, under the opening bracket.
    await forEachPausing(rows.entries(), options.pause, ([index, row]) => take(table, row, file, index + 2));
    if (checksums[file] !== checksumOf(text)) {
      reading.notes.push({ file, line: 1, reason: 'this file has been edited or damaged since the export' });
    }
  }
  take('settings', open(PROFILE_FILE).json, PROFILE_FILE, 1);
  return reading;
}
