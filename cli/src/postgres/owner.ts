import { spawnSync } from 'node:child_process';
import { chownSync, closeSync, openSync, statSync } from 'node:fs';
import { Problem } from '../system/problem';
import { start, type Running } from '../system/process';
import { isRoot } from '../system/programs';

function idOf(flag: '-u' | '-g', user: string): number {
  return Number.parseInt(spawnSync('id', [flag, user], { encoding: 'utf8' }).stdout);
}

/** Postgres refuses to run as root, so root gives a new cluster's folder to an unprivileged account. */
export function handOver(cluster: string): void {
  if (!isRoot()) return;
  const user = ['postgres', 'nobody'].find((name) => idOf('-u', name) > 0);
  if (!user) throw new Problem('PostgreSQL cannot run as root, and there is no "postgres" account for it.');
  chownSync(cluster, idOf('-u', user), idOf('-g', user));
}

/** Starts one of Postgres's programs on a cluster, as the account that owns the cluster. */
export function startAsOwner(program: string, args: string[], cluster: string, input = ''): Running {
  const { uid, gid } = statSync(cluster);
  // That account may not pass through a 0700 parent such as root's home, and we do not widen anyone's
  // permissions. It inherits the open folder instead, and reaches it by the descriptor's own path.
  const folder = openSync(cluster, 'r');
  const PGDATA = isRoot() && process.platform === 'linux' ? '/proc/self/fd/3' : cluster;
  const running = start(program, args, {
    ...(isRoot() && { uid, gid }),
    cwd: '/',
    env: { PGDATA, PATH: process.env.PATH, LC_ALL: 'C' },
    stdio: ['pipe', 'pipe', 'pipe', folder],
    orphanSignal: 'INT',
  });
  closeSync(folder);
  // If the program ends without reading, its exit code tells why.
  running.child.stdin?.on('error', () => {}).end(input);
  return running;
}
