import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { accessSync, constants, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { ensureServer } from '../build/server';
import { Problem } from '../system/problem';
import { start, succeed } from '../system/process';
import type { Store } from './data-folder';
import { withDatabase } from './operate';

/** Dropping the schema also clears what a later release has added since the backup. */
const BEFORE = `
  BEGIN;
  SET client_min_messages = warning;
  DROP SCHEMA public CASCADE;
  CREATE SCHEMA public AUTHORIZATION pg_database_owner;
`;
/** The mark makes any server finish the restore before it serves (server/src/restore). */
const AFTER = `
  CREATE TABLE IF NOT EXISTS public.just_restored ();
  COMMIT;
`;

/** The password goes in the environment, since anyone on the machine can read a command line. */
function connectionTo(url: string) {
  const [, before, password, after] = /^([^/]+\/\/[^:@/]*):([^/]*)(@.*)$/.exec(url) ?? [];
  if (password === undefined) return { option: `--dbname=${url}`, env: process.env };
  return {
    option: `--dbname=${before}${after}`,
    env: { ...process.env, PGPASSWORD: decodeURIComponent(password) },
  };
}

export async function backUp(name: string, store: Store): Promise<void> {
  const file = resolve(name);
  // Under another name first, so that a failure leaves an earlier backup whole.
  const draft = `${file}.unfinished`;
  await withDatabase(store, 'use', async ({ url, programs }) => {
    const { option, env } = connectionTo(url);
    try {
      writeFileSync(draft, '', { mode: 0o600 });
      const options = ['--format=custom', '--no-password', `--file=${draft}`, option];
      await succeed(start(join(await programs(), 'pg_dump'), options, { env }), 'The backup failed.');
      renameSync(draft, file);
    } finally {
      rmSync(draft, { force: true });
    }
  });
  console.log(`Backed up to ${file}`);
}

async function requireBackup(pgRestore: string, file: string) {
  const listing = spawn(pgRestore, ['--list', file]);
  const [contents, complaint] = await Promise.all([
    text(listing.stdout),
    text(listing.stderr),
    once(listing, 'exit'),
  ]);
  if (!contents.includes('TABLE DATA public deletion_marks'))
    throw new Problem(
      `${file} is not a backup of Burnout Score Tracker. Nothing has changed.\n${complaint}`.trim(),
    );
}

/** One transaction, which commits only once the whole file has been read. */
export async function restore(name: string, store: Store): Promise<void> {
  const file = resolve(name);
  accessSync(file, constants.R_OK);
  await ensureServer();
  await withDatabase(store, 'replace', async ({ url, programs, command }) => {
    const folder = await programs();
    await requireBackup(join(folder, 'pg_restore'), file);
    const { option, env } = connectionTo(url);
    // Terse, since the details of an error can quote a row.
    const settings = [
      '--no-psqlrc',
      '--no-password',
      '--quiet',
      '--set=ON_ERROR_STOP=1',
      '--set=VERBOSITY=terse',
    ];
    const writer = start(join(folder, 'psql'), [...settings, option], {
      env,
      stdio: ['pipe', 'ignore', 'pipe'],
    });
    // If it ends without reading, its exit code tells why.
    const input = writer.child.stdin!.on('error', () => {});
    await new Promise((written) => input.write(BEFORE, written));

    const options = ['--no-owner', '--no-acl', '--schema=public', '--file=-', file];
    const reader = start(join(folder, 'pg_restore'), options, { stdio: ['ignore', input, 'pipe'] });
    const readWhole = (await reader.exited) === 0;
    input.end(readWhole ? AFTER : '');
    if ((await writer.exited) !== 0 || !readWhole)
      throw new Problem(
        `The restore failed, and nothing has changed.\n${writer.output()}\n${reader.output()}`.trim(),
      );

    await command(['after-restore']);
    if (!process.exitCode)
      console.log('Restored. Everyone must sign in again, and every invite code and invitation link is new.');
  });
}
