import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import * as v from 'valibot';
import { derive, journalIdOf, type RandomBytes } from './derive';

const NONCE_BYTES = 24;

export const wrappingSchema = v.looseObject({
  journal: v.string(),
  /** What opens it: `password`, `recovery`, or `journal` for the key of the journal that this one merges into. */
  by: v.string(),
  sealed: v.string(),
  /** Beside a recovery wrapping: the recovery key and whether it was saved, sealed under the journal key. */
  copy: v.optional(v.string()),
  /** Beside a password wrapping: the MAC of the readable rows from 0.1.0 that the journal began with. */
  rowsMac: v.optional(v.string()),
  /** Beside a password wrapping: the MAC of the password that the upgrade replaced. */
  oldPasswordMac: v.optional(v.string()),
  /** The journal has been merged, apart from records that did not open. */
  damaged: v.optional(v.boolean()),
});

/** A journal key, sealed under another key. */
export type Wrapping = v.InferOutput<typeof wrappingSchema>;

export interface Opener {
  by: 'password' | 'recovery' | 'journal';
  key: Uint8Array;
}

export const byPassword = (passwordKey: Uint8Array): Opener => ({ by: 'password', key: passwordKey });
export const byRecoveryKey = (key: Uint8Array): Opener => ({
  by: 'recovery',
  key: derive(key, 'wrap/recovery'),
});
export const byJournal = (key: Uint8Array): Opener => ({ by: 'journal', key: derive(key, 'wrap/journal') });

export interface Recovery {
  key: Uint8Array;
  /** The person has said that they keep it somewhere. */
  saved: boolean;
}

function seal(key: Uint8Array, label: string, plain: Uint8Array, randomBytes: RandomBytes): string {
  const nonce = randomBytes(NONCE_BYTES);
  return base64.encode(concatBytes(nonce, xchacha20poly1305(key, nonce, utf8ToBytes(label)).encrypt(plain)));
}

function open(key: Uint8Array, label: string, sealed: string): Uint8Array | null {
  try {
    const bytes = base64.decode(sealed);
    const cipher = xchacha20poly1305(key, bytes.subarray(0, NONCE_BYTES), utf8ToBytes(label));
    return cipher.decrypt(bytes.subarray(NONCE_BYTES));
  } catch {
    return null;
  }
}

export function wrap(journalKey: Uint8Array, { by, key }: Opener, randomBytes: RandomBytes): Wrapping {
  const journal = journalIdOf(journalKey);
  return { journal, by, sealed: seal(key, `${by}/${journal}`, journalKey, randomBytes) };
}

/** Null for the wrong key, and for a wrapping that was altered or relabelled. */
export function unwrap({ journal, sealed }: Wrapping, { by, key }: Opener): Uint8Array | null {
  return open(key, `${by}/${journal}`, sealed);
}

/** The copy lets a signed-in device show the recovery key again, and carry it over to a merged journal. */
export function wrapForRecovery(
  journalKey: Uint8Array,
  recovery: Recovery,
  randomBytes: RandomBytes,
): Wrapping {
  const wrapping = wrap(journalKey, byRecoveryKey(recovery.key), randomBytes);
  const plain = concatBytes(Uint8Array.of(Number(recovery.saved)), recovery.key);
  return {
    ...wrapping,
    copy: seal(derive(journalKey, 'recovery-copy'), wrapping.sealed, plain, randomBytes),
  };
}

export function recoveryIn({ sealed, copy }: Wrapping, journalKey: Uint8Array): Recovery | null {
  const plain = copy && open(derive(journalKey, 'recovery-copy'), sealed, copy);
  return plain ? { saved: plain[0] === 1, key: plain.slice(1) } : null;
}
