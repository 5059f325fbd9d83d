import { unzipSync, type UnzipFileFilter } from 'fflate';
import { FILE_LIMITS, refuseIfTooLarge, refuseOver } from './limits';
import { UnreadableFile } from './reading';

export const damagedZip = (what: string) =>
  new UnreadableFile('cutOff', `This ZIP is cut off or damaged: ${what}. Download or export it again.`);

function unzip(bytes: Uint8Array, filter: UnzipFileFilter) {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw error instanceof UnreadableFile ? error : damagedZip('it cannot be unpacked');
  }
}

/** Reads only the ZIP's directory. */
export function pathsIn(bytes: Uint8Array): string[] {
  const paths: string[] = [];
  unzip(bytes, ({ name }) => {
    refuseOver(paths.push(name), FILE_LIMITS.zipEntries, 'files in it');
    return false;
  });
  return paths;
}

/** Only the wanted files count against the limit. fflate unpacks no more than the sizes in the directory. */
export function unpack(bytes: Uint8Array, isWanted: (path: string) => boolean, limit: number) {
  let unpacked = 0;
  return unzip(bytes, ({ name, size, originalSize }) => {
    if (!isWanted(name)) return false;
    refuseIfTooLarge((unpacked += Math.max(size, originalSize)), limit);
    if (originalSize > Math.max(FILE_LIMITS.bytes, size * FILE_LIMITS.unpackedRatio)) {
      const message = `This file unpacks to over ${FILE_LIMITS.unpackedRatio} times its packed size, which is the limit.`;
      throw new UnreadableFile('tooLarge', message);
    }
    return true;
  });
}
