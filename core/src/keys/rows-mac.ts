import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { derive } from './derive';

/** HMAC-SHA-256 of the readable rows of 0.1.0, in any order. Only a holder of the journal key can make one. */
export function rowsMacOf(journalKey: Uint8Array, rows: readonly unknown[]): string | undefined {
  if (rows.length === 0) return undefined;
  const lines = rows.map((row) => JSON.stringify(row)).sort();
  return bytesToHex(hmac(sha256, derive(journalKey, 'readable-rows'), utf8ToBytes(lines.join('\n'))));
}

/** Tells whether rows are the ones that the journal began with. Undefined if it began with none. */
export function rowsCheck(journalKey: Uint8Array, mac: string | undefined) {
  return mac ? (rows: readonly unknown[]) => rowsMacOf(journalKey, rows) === mac : undefined;
}
