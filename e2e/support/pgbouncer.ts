import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect, createServer, type AddressInfo } from 'node:net';
import { once } from 'node:events';
import { ensurePgBouncer } from '../../cli/src/postgres/programs';
import { start } from '../../cli/src/system/process';
import { isRoot } from '../../cli/src/system/programs';
import { waitUntil } from '../../cli/src/system/wait';

const SOCKET = '.s.PGSQL.5432';

/** A real PgBouncer in front of a private cluster, set to drop the `options` parameter as many do. */
export async function startPgBouncer(databaseUrl: string, mode: 'session' | 'transaction') {
  const folder = mkdtempSync(join(tmpdir(), 'burnout-test-'));
  // It will not run as root, and no other account can reach the cluster's own socket.
  const target = join(new URL(databaseUrl).searchParams.get('host')!, SOCKET);
  const relay = createServer((client) => {
    const postgres = connect(target).on('error', () => client.destroy());
    client
      .on('error', () => postgres.destroy())
      .pipe(postgres)
      .pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  chmodSync(folder, 0o777);
  writeFileSync(
    join(folder, 'pgbouncer.ini'),
    `[databases]
burnout = host=127.0.0.1 port=${(relay.address() as AddressInfo).port} user=burnout
[pgbouncer]
unix_socket_dir = ${folder}
listen_port = 5432
auth_type = any
pool_mode = ${mode}
default_pool_size = 40
ignore_startup_parameters = options
`,
    { mode: 0o644 },
  );
  const running = start(await ensurePgBouncer(), [
    ...(isRoot() ? ['--user=nobody'] : []),
    join(folder, 'pgbouncer.ini'),
  ]);
  await waitUntil(() => running.hasExited() || running.output().includes('process up'), 30_000);
  if (running.hasExited()) throw new Error(running.output());
  return {
    url: `postgres://burnout@localhost/burnout?host=${encodeURIComponent(folder)}&sslmode=disable`,
    async stop() {
      await running.stop('SIGKILL');
      relay.close();
      rmSync(folder, { recursive: true });
    },
  };
}
