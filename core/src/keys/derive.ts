import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const KEY_BYTES = 32;

/** From a source that is fit for keys. */
export type RandomBytes = (length: number) => Uint8Array;

/** HKDF-SHA-256. Values derived for different purposes say nothing about each other, or about the secret. */
export function derive(secret: Uint8Array, purpose: string, length = KEY_BYTES): Uint8Array {
  return hkdf(sha256, secret, undefined, utf8ToBytes(`burnout-tracker/1/${purpose}`), length);
}

/** The name by which the server knows a journal: 32 hex digits. */
export function journalIdOf(journalKey: Uint8Array): string {
  return bytesToHex(derive(journalKey, 'journal-id', 16));
}
