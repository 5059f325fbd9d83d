import { UnreadableFile } from './reading';

// Browsers, Node and Hermes all have this, but TypeScript declares it only with the DOM or Node.
declare const TextDecoder: new (
  label: string,
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array): string };

/** Drops a byte-order mark. */
export function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFile(
      'notUtf8',
      'This file is not UTF-8 text. If it is a spreadsheet, save it again as “CSV UTF-8”.',
    );
  }
}

export const withoutMark = (bytes: Uint8Array) =>
  bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf ? bytes.subarray(3) : bytes;
