import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findOrInstall } from './packages';

let bin;
const program = (name, body) => writeFileSync(join(bin, name), `#!/bin/sh\n${body}\n`, { mode: 0o755 });
const install = () =>
  findOrInstall('PostgreSQL', () =>
    existsSync(join(bin, 'installed')) ? readFileSync(join(bin, 'installed'), 'utf8') : undefined,
  );
const runAs = (uid) => jest.spyOn(process, 'getuid').mockReturnValue(uid);

// PATH holds only stand-ins, so nothing is really installed.
beforeEach(() => {
  bin = mkdtempSync(join(tmpdir(), 'burnout-test-'));
  jest.replaceProperty(process, 'env', { PATH: bin });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  program('apt-get', `[ "$1" = install ] && echo "$@" > "${bin}/installed"`);
});
afterEach(() => {
  jest.restoreAllMocks();
  rmSync(bin, { recursive: true });
});

test('root installs a missing package, even if refreshing the lists fails', async () => {
  runAs(0);
  expect(await install()).toMatch(/^install .* postgresql$/m);
});

test('a user installs it through a sudo that asks for no password', async () => {
  runAs(1000);
  program('sudo', '[ "$1" = -n ] || "$@"');
  expect(await install()).toContain('postgresql');
});

test('a user whose sudo wants a password is given the line to run', async () => {
  runAs(1000);
  program('sudo', 'exit 1');
  await expect(install()).rejects.toThrow(/sudo apt-get update -q; sudo apt-get install .* postgresql/);
});

test('a failed install ends on the line to run', async () => {
  runAs(0);
  program('apt-get', 'exit 100');
  await expect(install()).rejects.toThrow(/PostgreSQL is not installed[^]*apt-get install/);
});

test('another package manager is not run: its line is printed', async () => {
  runAs(0);
  rmSync(join(bin, 'apt-get'));
  await expect(install()).rejects.toThrow('Install it, put it on PATH');
  program('dnf', `echo "$@" > "${bin}/installed"`);
  await expect(install()).rejects.toThrow('sudo dnf install postgresql-server');
});
