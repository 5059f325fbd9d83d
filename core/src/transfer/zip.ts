import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { Pause } from '../store';
import type { ExportFile } from './export';

const SLICE_BYTES = 256 * 1024;

/** Packs a slice at a time, so that ten years do not freeze a browser. Phones pack natively instead. */
export async function zipOf(
  files: readonly ExportFile[],
  pause: Pause = async () => {},
): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { name, text } of files) {
    const entry = new ZipDeflate(name, { level: 3 });
    const bytes = strToU8(text);
    zip.add(entry);
    for (let from = 0; from <= bytes.length; from += SLICE_BYTES) {
      await pause();
      entry.push(bytes.subarray(from, from + SLICE_BYTES), from + SLICE_BYTES > bytes.length);
    }
  }
  zip.end();

  const whole = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}
