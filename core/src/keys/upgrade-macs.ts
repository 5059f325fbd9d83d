import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { derive } from './derive';

// What a journal remembers of an account from 0.1.0. Only a holder of the journal key can make or test these.

const macOf = (journalKey: Uint8Array, purpose: string, message: Uint8Array) =>
  bytesToHex(hmac(sha256, derive(journalKey, purpose), message));

/** The MAC of the readable rows, whatever their order. */
export function rowsMacOf(journalKey: Uint8Array, rows: readonly unknown[]): string | undefined {
  if (rows.length === 0) return undefined;
  const lines = rows.map((row) => JSON.stringify(row)).sort();
  return macOf(journalKey, 'readable-rows', utf8ToBytes(lines.join('\n')));
}

/** Tells whether rows are the ones that the journal began with. Undefined if it began with none. */
export function rowsCheck(journalKey: Uint8Array, mac: string | undefined) {
  return mac ? (rows: readonly unknown[]) => rowsMacOf(journalKey, rows) === mac : undefined;
}

/** The MAC of the password that 0.1.0 sent as typed, so that a device can tell when it is typed again. */
export function oldPasswordMacOf(journalKey: Uint8Array, passwordKey: Uint8Array): string {
  return macOf(journalKey, 'old-password', passwordKey);
}
