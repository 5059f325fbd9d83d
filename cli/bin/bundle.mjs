// For a command that should start at once: compiling TypeScript on every run takes longer than the command does.
import { mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Some of the bundled libraries are CommonJS. */
const REQUIRE = "const require = (await import('node:module')).createRequire(import.meta.url);";

/** By size and time, since reading every source would use up much of what the bundle saves. */
function stampOf(path) {
  const file = statSync(path, { throwIfNoEntry: false });
  return file ? `${file.size} ${file.mtimeMs}` : null;
}

function isCurrent(root, bundle) {
  try {
    const stamps = Object.entries(JSON.parse(readFileSync(`${bundle}.sources`, 'utf8')));
    return stampOf(bundle) !== null && stamps.every(([path, stamp]) => stampOf(join(root, path)) === stamp);
  } catch {
    return false;
  }
}

/** Another command may be reading the file, and must not find half of it. */
function replace(path, content) {
  writeFileSync(`${path}.${process.pid}`, content);
  renameSync(`${path}.${process.pid}`, path);
}

/** The path of one file that holds `entry` and all that it imports, built again if any of those has changed. */
export async function bundleOf(root, entry) {
  const bundle = join(root, 'node_modules/.cache', `${entry.replaceAll('/', '-')}.mjs`);
  if (isCurrent(root, bundle)) return bundle;
  const { build } = await import('esbuild');
  const { outputFiles, metafile } = await build({
    absWorkingDir: root,
    entryPoints: [entry],
    bundle: true,
    platform: 'node',
    format: 'esm',
    banner: { js: REQUIRE },
    write: false,
    metafile: true,
  });
  const stamps = Object.keys(metafile.inputs).map((path) => [path, stampOf(join(root, path))]);
  mkdirSync(dirname(bundle), { recursive: true });
  replace(bundle, outputFiles[0].contents);
  replace(`${bundle}.sources`, JSON.stringify(Object.fromEntries(stamps)));
  return bundle;
}
