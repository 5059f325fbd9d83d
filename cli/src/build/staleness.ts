import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

const TEST_CODE = /\.test\.tsx?$|(^|\/)testing\//;

/** A file itself, or every file under a folder. */
export function filesIn(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name))
    .sort();
}

/** By content, because a checkout or a copy changes every file's time and nothing else. */
function fingerprint(root: string, sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesIn(join(root, source)))) {
    const name = relative(root, file);
    if (!TEST_CODE.test(name)) hash.update(`\0${name}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export interface Target {
  root: string;
  /** Files and folders, from `root`. */
  sources: string[];
  product: string;
  build(): Promise<void>;
}

export async function buildIfStale({ root, sources, product, build }: Target): Promise<void> {
  const stamp = join(dirname(product), '.built-from');
  const wanted = fingerprint(root, sources);
  if (existsSync(product) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, wanted);
}
