import type { Argon2id } from '@burnout/core/keys';
import { argon2 } from 'react-native-quick-crypto';

/** Native, and off the JavaScript thread: Hermes would take half a minute. */
export const argon2id: Argon2id = ({ password, salt, memoryKiB, passes, lanes, length }) =>
  new Promise((resolve, reject) => {
    const cost = { memory: memoryKiB, passes, parallelism: lanes };
    argon2('argon2id', { message: password, nonce: salt, tagLength: length, ...cost }, (error, tag) =>
      error ? reject(error) : resolve(new Uint8Array(tag)),
    );
  });
