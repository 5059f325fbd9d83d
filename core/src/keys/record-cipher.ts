import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { base64, utf8 } from '@scure/base';
import { derive, journalIdOf, type RandomBytes } from './derive';

const FORMAT = 1;
const NONCE_BYTES = 24;
const TAG_BYTES = 16;
/** An ordinary day fits in this, so nearly all records are one size. Longer ones double it. */
const SMALLEST_PADDED_BYTES = 1536;
const SPACE = 0x20;

export interface SealedRecord {
  key: string;
  sealed: string;
}

/** What a device can do with a journal key. */
export interface RecordCipher {
  /** Names the journal to the server, and tells it nothing of the key. */
  journalId: string;
  /** A secret for another use, the same on each of the person's devices. */
  secretFor(purpose: string): string;
  seal(key: string, json: string): string;
  /** Null if the bytes are damaged, or were sealed under another name or journal key. */
  open(key: string, sealed: string): string | null;
  /** `open` for each record, on another thread, where the device has one. */
  openPage?(records: SealedRecord[]): Promise<(string | null)[]>;
}

/** JSON ignores the spaces that follow it. */
function padded(json: string): Uint8Array {
  const bytes = utf8.decode(json);
  let size = SMALLEST_PADDED_BYTES;
  while (size < bytes.length) size *= 2;
  const result = new Uint8Array(size).fill(SPACE);
  result.set(bytes);
  return result;
}

function unpadded(bytes: Uint8Array): string {
  let end = bytes.length;
  while (bytes[end - 1] === SPACE) end--;
  return utf8.encode(bytes.subarray(0, end));
}

/** A sealed record is the format's number, a random nonce and the ciphertext, in base64. */
export function recordCipher(journalKey: Uint8Array, randomBytes: RandomBytes): RecordCipher {
  const sealingKey = derive(journalKey, 'records');
  const cipher = (key: string, nonce: Uint8Array) =>
    xchacha20poly1305(sealingKey, nonce, utf8.decode(`${FORMAT}/${key}`));
  return {
    journalId: journalIdOf(journalKey),
    secretFor: (purpose) => bytesToHex(derive(journalKey, `secret/${purpose}`)),
    seal(key, json) {
      const nonce = randomBytes(NONCE_BYTES);
      return base64.encode(
        concatBytes(Uint8Array.of(FORMAT), nonce, cipher(key, nonce).encrypt(padded(json))),
      );
    },
    open(key, sealed) {
      try {
        const bytes = base64.decode(sealed);
        if (bytes[0] !== FORMAT) return null;
        const nonce = bytes.slice(1, 1 + NONCE_BYTES);
        // Opened in place, from the start of the buffer, where the cipher can work a word at a time.
        const ciphertext = bytes.copyWithin(0, 1 + NONCE_BYTES).subarray(0, -1 - NONCE_BYTES);
        return unpadded(cipher(key, nonce).decrypt(ciphertext, ciphertext.subarray(0, -TAG_BYTES)));
      } catch {
        return null;
      }
    },
  };
}
