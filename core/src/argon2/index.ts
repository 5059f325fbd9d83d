import { argon2id } from 'hash-wasm';
import type { Argon2id } from '../keys';

/** For Node. It is apart from `keys` because a phone has no WebAssembly, and must not bundle it. */
export const wasmArgon2id: Argon2id = ({ password, salt, memoryKiB, passes, lanes, length }) =>
  argon2id({
    password,
    salt,
    memorySize: memoryKiB,
    iterations: passes,
    parallelism: lanes,
    hashLength: length,
    outputType: 'binary',
  });
