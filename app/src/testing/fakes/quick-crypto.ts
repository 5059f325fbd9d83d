import { wasmArgon2id } from '@burnout/core/argon2';

/** react-native-quick-crypto's `argon2`, as in its src/argon2.ts: it calls back with an error or a Buffer. */
export function argon2(algorithm, { message, nonce, parallelism, tagLength, memory, passes }, callback) {
  if (algorithm !== 'argon2id') throw new TypeError(`Unknown argon2 algorithm: ${algorithm}`);
  if (nonce.byteLength < 8) return callback(new RangeError('Invalid Argon2 nonce length'), Buffer.alloc(0));
  const input = { password: message, salt: nonce, memoryKiB: memory, passes, lanes: parallelism };
  wasmArgon2id({ ...input, length: tagLength }).then(
    (tag) => callback(null, Buffer.from(tag)),
    (error) => callback(error, Buffer.alloc(0)),
  );
}
