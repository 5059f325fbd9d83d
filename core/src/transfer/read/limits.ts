import { figure } from '../../calendar';
import { LIMITS } from '../../journal';
import { UnreadableFile } from './reading';

const MB = 1024 * 1024;

/** Each is far above decades of daily use. They keep a small file from taking minutes or gigabytes to read. */
export const FILE_LIMITS = {
  /** A CSV or JSON file, or the sheets of a workbook once unpacked. */
  bytes: 50 * MB,
  /** An export, packed, and each file of it that is read, unpacked. */
  exportBytes: 250 * MB,
  /** Past `bytes`, how many times its packed size a file in a ZIP may unpack to. A journal's come to 3 to 20. */
  unpackedRatio: 100,
  zipEntries: 1000,
  lines: 200_000,
  columns: 1000,
  cells: 4_000_000,
  cellCharacters: 100_000,
  /** A day's reflection or goal. It leaves room in the store for editing, and for a second device's version. */
  text: LIMITS.storedText / 2,
  jsonValues: 6_000_000,
  jsonDepth: 50,
  entries: 1_000_000,
  tags: 2000,
  exportTags: 20_000,
  moods: 500,
  scales: 100,
} as const;

/** No file of any format is larger, so one that is can be refused before it is read. */
export const MAX_FILE_BYTES = FILE_LIMITS.exportBytes;

/** `what` names the things counted, as in `lines`. */
export function refuseOver(count: number, limit: number, what: string): void {
  if (count <= limit) return;
  throw new UnreadableFile('tooLarge', `This file has over ${figure(limit)} ${what}, which is the limit.`);
}

export function refuseIfTooLarge(bytes: number, limit: number = MAX_FILE_BYTES): void {
  if (bytes <= limit) return;
  throw new UnreadableFile(
    'tooLarge',
    `This file is over the limit of ${limit / MB} MB, counting its unpacked size.`,
  );
}
