import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { randomBytes } from 'node:crypto';
import { recordCipher } from '.';

const KEY = 'day/2026-03-04';
const counting = (length) => Uint8Array.from({ length }, (_, index) => index);
const cipher = recordCipher(counting(32), randomBytes);

// The expected values are libsodium's.
test('the published vector holds', () => {
  const sealed = recordCipher(counting(32), counting).seal(KEY, '{"version":1,"rows":{}}');
  expect([sealed.slice(0, 64), bytesToHex(sha256(utf8ToBytes(sealed)))]).toEqual([
    'AQABAgMEBQYHCAkKCwwNDg8QERITFBUWF3mH+C2PBszy0VrQhJAvA5JfASSbvXjY',
    'd4f8f5a3cd6f38142789e5595fc3e1d028e60daa220fc53905c9d33eb9c42b5b',
  ]);
});

test('a record opens only with its journal key, under its own name', () => {
  const sealed = cipher.seal(KEY, '"Private 🌧"');
  expect(cipher.open(KEY, sealed)).toBe('"Private 🌧"');
  expect(cipher.open('day/2026-03-05', sealed)).toBeNull();
  expect(recordCipher(randomBytes(32), randomBytes).open(KEY, sealed)).toBeNull();
  for (const damaged of ['', 'not base64', sealed.slice(0, -4), `B${sealed.slice(1)}`])
    expect(cipher.open(KEY, damaged)).toBeNull();
});

test('sealing twice gives different bytes, and size tells only of a doubling', () => {
  expect(cipher.seal(KEY, '1')).not.toBe(cipher.seal(KEY, '1'));
  const sizes = [1, 1536, 1537, 3072].map((length) => cipher.seal(KEY, '1'.repeat(length)).length);
  expect(sizes).toEqual([2104, 2104, 4152, 4152]);
});
