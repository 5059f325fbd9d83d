import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { ExportFile } from './export';

/** Packs a file at a time, for browsers and Node. Phones pack natively instead. */
export function createZip() {
  const parts: Uint8Array[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    parts.push(part);
  });
  return {
    add({ name, text }: ExportFile): void {
      // Level 3 takes a quarter longer, for a file that is a twelfth smaller.
      const entry = new ZipDeflate(name, { level: 1 });
      zip.add(entry);
      entry.push(strToU8(text), true);
    },
    finish(): Uint8Array<ArrayBuffer> {
      zip.end();
      return concatBytes(...parts) as Uint8Array<ArrayBuffer>;
    },
  };
}

export function zipOf(files: Iterable<ExportFile>): Uint8Array<ArrayBuffer> {
  const zip = createZip();
  for (const file of files) zip.add(file);
  return zip.finish();
}
