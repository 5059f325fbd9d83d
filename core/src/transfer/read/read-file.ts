import { FILE_LIMITS, refuseIfTooLarge } from './limits';
import { UnreadableFile, type Reading, type ReadOptions } from './reading';
import { textOf } from './text';

const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2]! < 0x08;
/** The container of .xls files, and of any workbook that has a password. */
const isCompoundFile = (bytes: Uint8Array) => bytes[0] === 0xd0 && bytes[1] === 0xcf && bytes[2] === 0x11;

async function readZip(bytes: Uint8Array, options: ReadOptions): Promise<Reading> {
  const paths = (await import('./zip-file')).pathsIn(bytes);
  return paths.includes('xl/workbook.xml')
    ? (await import('./workbook')).readWorkbook(bytes, options)
    : (await import('./archive')).readArchive(bytes, paths, options);
}

/** Reads any file that can be imported, whatever its name, or throws an UnreadableFile. Loads only its reader. */
export async function readFile(bytes: Uint8Array, options: ReadOptions): Promise<Reading> {
  refuseIfTooLarge(bytes.length);
  if (isZip(bytes)) return readZip(bytes, options);
  if (isCompoundFile(bytes)) {
    throw new UnreadableFile(
      'unknownFormat',
      'This looks like an old .xls workbook, or one with a password. Save it as .xlsx with no password.',
    );
  }
  refuseIfTooLarge(bytes.length, FILE_LIMITS.bytes);
  const text = textOf(bytes);
  if (!/\S/.test(text)) throw new UnreadableFile('empty', 'This file is empty.');
  if (/^\s*\{/.test(text)) return (await import('./pixy')).readPixy(bytes, text, options);
  return (await import('./csv')).readCsv(text, options);
}
