import { strToU8, zipSync } from 'fflate';
import type { ExportFile } from './export';

/** For browsers and Node. Phones pack natively instead. */
export function zipOf(files: readonly ExportFile[]): Uint8Array<ArrayBuffer> {
  const contents = Object.fromEntries(files.map(({ name, text }) => [name, strToU8(text)]));
  return zipSync(contents, { level: 3 }) as Uint8Array<ArrayBuffer>;
}
