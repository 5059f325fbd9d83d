import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import { derive, type RandomBytes } from './derive';

const RANDOM_BYTES = 16;
const CHECK_BYTES = 4;
const CHARACTERS = ((RANDOM_BYTES + CHECK_BYTES) * 8) / 5;

export const newRecoveryKey = (randomBytes: RandomBytes): Uint8Array => randomBytes(RANDOM_BYTES);

const encode = (key: Uint8Array) =>
  base32crockford.encode(concatBytes(key, derive(key, 'recovery-check', CHECK_BYTES)));

/** Eight groups of four characters. */
export function formatRecoveryKey(key: Uint8Array): string {
  return encode(key).replace(/(.{4})(?=.)/g, '$1-');
}

/** Takes any case, spacing and dashes, and O for 0 and I or L for 1. */
export function parseRecoveryKey(typed: string): { key: Uint8Array } | { problem: string } {
  const text = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  if (text.length !== CHARACTERS)
    return { problem: `A recovery key has ${CHARACTERS} letters and digits. This has ${text.length}.` };
  if (/^[0-9A-TV-Z]+$/.test(text)) {
    const bytes = base32crockford.decode(text);
    const key = bytes.slice(0, RANDOM_BYTES);
    if (encode(key) === base32crockford.encode(bytes)) return { key };
  }
  return { problem: 'There is a typo in it. Check each group against your copy.' };
}
