import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { derive, KEY_BYTES } from './derive';

export interface Argon2idInput {
  password: Uint8Array;
  salt: Uint8Array;
  memoryKiB: number;
  passes: number;
  lanes: number;
  length: number;
}
export type Argon2id = (input: Argon2idInput) => Promise<Uint8Array>;

/** Fixed here, so that no server can lower them. */
const COST = { memoryKiB: 64 * 1024, passes: 3, lanes: 1 };

export interface PasswordKeys {
  /** Goes where the API says `password`. */
  signInSecret: string;
  /** Wraps the journal key, and never leaves the device. */
  passwordKey: Uint8Array;
}

export const normaliseEmail = (typed: string): string => typed.trim().toLowerCase().normalize('NFC');

/** Keyboards differ in how they compose accents, so the password is normalised first. */
export async function passwordKeysOf(
  email: string,
  password: string,
  argon2id: Argon2id,
): Promise<PasswordKeys> {
  const stretched = await argon2id({
    password: utf8ToBytes(password.normalize('NFKC')),
    salt: derive(utf8ToBytes(normaliseEmail(email)), 'salt', 16),
    ...COST,
    length: KEY_BYTES,
  });
  return {
    signInSecret: bytesToHex(derive(stretched, 'sign-in')),
    passwordKey: derive(stretched, 'wrap/password'),
  };
}
