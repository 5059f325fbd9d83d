import type { Argon2idInput } from '@burnout/core/keys';
import withoutSimd from 'argon2id/dist/no-simd.wasm?init';
import withSimd from 'argon2id/dist/simd.wasm?init';
import setUp from 'argon2id/lib/setup.js';

/** Vite gives only the instance, which is all that the library reads. */
const loaderOf = (init: typeof withSimd) => async (imports: WebAssembly.Imports) =>
  ({ instance: await init(imports) }) as WebAssembly.WebAssemblyInstantiatedSource;

async function stretch({ password, salt, memoryKiB, passes, lanes, length }: Argon2idInput) {
  const argon2id = await setUp(loaderOf(withSimd), loaderOf(withoutSimd));
  return argon2id({ password, salt, memorySize: memoryKiB, passes, parallelism: lanes, tagLength: length });
}

// A rejection alone would not reach the page.
onmessage = ({ data }: MessageEvent<Argon2idInput>) =>
  stretch(data).then((key) => postMessage(key), reportError);
