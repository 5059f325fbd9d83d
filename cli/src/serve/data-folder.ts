import { randomBytes } from 'node:crypto';
import {
  accessSync,
  chmodSync,
  constants,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { Problem } from '../system/problem';

export interface Store {
  dataDir: string;
  /** Absent when the data folder has a private cluster. */
  databaseUrl?: string;
}

function defaultDataDir(): string {
  const shared = process.platform === 'darwin' ? 'Library/Application Support' : '.local/share';
  return join(process.env.XDG_DATA_HOME || join(homedir(), shared), 'burnout-tracker');
}

/** The demo's made-up people never go into a real database, whatever DATABASE_URL says. */
export function openStore(demo: boolean): Store {
  const dataDir = resolve(process.env.BURNOUT_DATA_DIR || defaultDataDir(), demo ? 'demo' : '');
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Problem(`Cannot keep data in ${dataDir} (${code}). Name another folder in BURNOUT_DATA_DIR.`);
  }
  return { dataDir, databaseUrl: (!demo && process.env.DATABASE_URL) || undefined };
}

/** The key that signs access tokens. It is kept so that a restart signs nobody out. */
export function tokenSecret(dataDir: string): string {
  const file = join(dataDir, 'token-secret');
  if (!existsSync(file)) {
    writeFileSync(`${file}.new`, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  // A copy from a backup may have come back readable by others.
  chmodSync(file, 0o600);
  return readFileSync(file, 'utf8').trim();
}
