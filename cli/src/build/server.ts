import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { inProject, IS_CHECKOUT, VERSION } from '../project';
import { Problem } from '../system/problem';
import { SHOW_PROGRESS, start, succeed } from '../system/process';
import { isProgram } from '../system/programs';
import { findCargo } from '../system/rust';
import { buildIfStale } from './staleness';

export const SERVER_SOURCES = ['Cargo.toml', 'Cargo.lock', 'build.rs', '.sqlx', 'src', 'migrations'];

/** An installed package's own folder may be read-only, and npm replaces it at will. */
function targetFolder(): string {
  if (IS_CHECKOUT) return inProject('server/target');
  return join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'burnout-tracker', VERSION);
}

/** The server's program, brought up to date. */
export async function ensureServer(): Promise<string> {
  const prebuilt = process.env.BURNOUT_SERVER_BIN;
  if (prebuilt) {
    if (!isProgram(prebuilt)) throw new Problem(`BURNOUT_SERVER_BIN names no program: ${prebuilt}`);
    return resolve(prebuilt);
  }
  const root = inProject('server');
  const product = join(targetFolder(), 'release/burnout-server');
  await buildIfStale({
    root,
    sources: SERVER_SOURCES,
    product,
    async build() {
      const cargo = findCargo();
      console.error('Building the server. The first time, this takes a few minutes…');
      const args = ['build', '--release', '--locked', '--target-dir', targetFolder()];
      await succeed(start(cargo, args, { ...SHOW_PROGRESS, cwd: root }), 'The server did not build.');
    },
  });
  return product;
}
