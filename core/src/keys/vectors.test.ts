// These were worked out apart from this code, with libsodium, Python and the reference Argon2. docs/keys.md has the formats.
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { wasmArgon2id } from '../argon2';
import {
  byPassword,
  byRecoveryKey,
  formatRecoveryKey,
  journalIdOf,
  oldPasswordMacOf,
  passwordKeysOf,
  rowsMacOf,
} from '.';
import { fetchReadableRows } from '../sync';
import { wrap } from './wrappings';

const counting = (length) => Uint8Array.from({ length }, (_, index) => index);
const PASSWORD_KEY = '1784edd258a2e02e9f9d94451ae356686be95fd2649762d592b4308feebfc81c';

test.each([
  ['ada@example.com', 'caf\u00e9 lantern orbit moss'],
  [' Ada@Example.COM ', 'cafe\u0301 lantern orbit moss'],
])('%j with %j gives the known keys', async (email, password) => {
  const { signInSecret, passwordKey } = await passwordKeysOf(email, password, wasmArgon2id);
  expect(signInSecret).toBe('2817323993198519e8cae8c51c0794eb822c3e941a929f93509efc6faaee1117');
  expect(bytesToHex(passwordKey)).toBe(PASSWORD_KEY);
});

test('a journal key gives the known id and wrappings', () => {
  expect(journalIdOf(counting(32))).toBe('f9ad1673984baf4156015660896edfb6');
  expect(wrap(counting(32), byPassword(hexToBytes(PASSWORD_KEY)), counting).sealed).toBe(
    'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXcY0uDHwNGzOOMvMGemSsP2QycQ2VxC53M+TebBRS5K5hFM98GuiWa2JcPXcfMawd',
  );
  expect(wrap(counting(32), byRecoveryKey(counting(16)), counting).sealed).toBe(
    'AAECAwQFBgcICQoLDA0ODxAREhMUFRYX0bF1xXOgD+wMuMKngt4vdJMlu9k24VpsBHc7CM5nMY86BTWp804zLKgfYgaHunIg',
  );
});

test('a recovery key is written in its known form', () => {
  expect(formatRecoveryKey(counting(16))).toBe('000G-40R4-0M30-E209-185G-R38E-1YEB-X53K');
});

// A release that read these rows differently could never finish an upgrade that an earlier one began.
test('readable rows, as the server lists them, give the known MAC', async () => {
  const rows = [
    { table: 'healthdays', row: { sleepHours: 7.5, steps: null } },
    { table: 'goals', row: { text: 'Caf\u00e9 "rest"', done: false } },
  ];
  expect(rowsMacOf(counting(32), await fetchReadableRows(async () => ({ rows })))).toBe(
    '2b7c293cb747ad2b7f526196145b302c853fb7db5ee2a359086b4b6c1469e17f',
  );
});

test('a replaced password gives the known MAC', () => {
  expect(oldPasswordMacOf(counting(32), hexToBytes(PASSWORD_KEY))).toBe(
    'dcdf0d08553457d8bfcb4e317477c979f49502d4205fe0cbcf1add6c934a8df1',
  );
});
