import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { inProject, IS_CHECKOUT, PROJECT_ROOT } from '../project';
import { start, succeed } from '../system/process';
import { buildIfStale, filesIn } from './staleness';

const SOURCES = ['app/src', 'app/web', 'app/vite.config.mjs', 'core/src', 'package-lock.json'];
const COMPRESSIBLE = /\.(html|js|css|svg|json|webmanifest)$/;

/** The server sends these compressed copies as they are, so that it spends no time compressing. */
async function writeCompressedCopies(file: string) {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** The folder of the web build, brought up to date. */
export async function ensureWebApp(): Promise<string> {
  const folder = inProject('app/dist');
  if (!IS_CHECKOUT) return folder;
  await buildIfStale({
    root: PROJECT_ROOT,
    sources: SOURCES,
    product: join(folder, 'index.html'),
    async build() {
      console.error('Building the web app…');
      const env = { ...process.env, NODE_ENV: 'production' };
      const vite = start('npm', ['run', 'build:web'], { cwd: inProject('app'), env });
      await succeed(vite, 'The web app did not build.');
      const files = filesIn(folder).filter((file) => COMPRESSIBLE.test(file));
      await Promise.all(files.map(writeCompressedCopies));
    },
  });
  return folder;
}
