import { wasmArgon2id } from '@burnout/core/argon2';
import type { Argon2idInput } from '@burnout/core/keys';

// A rejection alone would not reach the page.
onmessage = ({ data }: MessageEvent<Argon2idInput>) =>
  wasmArgon2id(data).then((key) => postMessage(key), reportError);
