import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const inApp = (...parts) => join(__dirname, '../..', ...parts);
export const inPackage = (name, ...parts) => inApp('../node_modules', name, ...parts);
export const read = (file) => readFileSync(file, 'utf8');
export const filesIn = (folder) =>
  existsSync(folder) ? readdirSync(folder, { recursive: true }).map((file) => join(folder, file)) : [];
export const DEPENDENCIES = Object.keys(JSON.parse(read(inApp('package.json'))).dependencies);

export async function run(program, ...args) {
  // Jest's NODE_ENV would make Babel build for tests.
  const { NODE_ENV, ...env } = process.env;
  return (await promisify(execFile)(program, args, { cwd: inApp(), env, maxBuffer: 2 ** 28 })).stdout;
}

export const reactNative = (...args) => run(process.execPath, inPackage('react-native', 'cli.js'), ...args);

/** A folder that lasts for one test file. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'burnout-hosts-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
