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
  /** Server settings that this store overrides. */
  env?: NodeJS.ProcessEnv;
  /** Runs once the server answers, and resolves with lines to print. */
  prepare?(server: StartedServer): Promise<string>;
}

export interface StartedServer {
  address: string;
  dataDir: string;
  databaseUrl: string;
  /** The link that sign-up needs, if it needs one. */
  invitation?: string;
  /** Runs one of the server's own commands, and resolves with what it prints. */
  command(name: string): Promise<string>;
}

function defaultDataDir(): string {
  const shared = process.platform === 'darwin' ? 'Library/Application Support' : '.local/share';
  return join(process.env.XDG_DATA_HOME || join(homedir(), shared), 'burnout-tracker');
}

export function openStore(): Store {
  return { dataDir: openDataFolder(), databaseUrl: process.env.DATABASE_URL || undefined };
}

export function openDataFolder(subfolder = ''): string {
  const dataDir = resolve(process.env.BURNOUT_DATA_DIR || defaultDataDir(), subfolder);
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Problem(`Cannot keep data in ${dataDir} (${code}). Name another folder in BURNOUT_DATA_DIR.`);
  }
  return dataDir;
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
