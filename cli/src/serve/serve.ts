import { ensureServer } from '../build/server';
import { ensureWebApp } from '../build/web';
import { Cluster } from '../postgres/cluster';
import { Problem } from '../system/problem';
import { start, succeed, type Running } from '../system/process';
import { waitUntil } from '../system/wait';
import { requireFree, urlOf, wantedAddress } from './address';
import { openStore } from './data-folder';
import { lockFolder, type Holder } from './lock';
import { serverEnvironment, startServer, type LogLine } from './server';
import { watchForStop } from './stop-request';

async function takeFolder(dataDir: string, describe: () => Omit<Holder, 'pid'>) {
  let lock = await lockFolder(dataDir, describe);
  await waitUntil(async () => {
    if ('holder' in lock && lock.holder.stopping) lock = await lockFolder(dataDir, describe);
    return !('holder' in lock && lock.holder.stopping);
  }, 30_000);
  if ('release' in lock) return lock;
  const { address, pid } = lock.holder;
  throw new Problem(
    `Burnout Tracker is already ${address ? `running at ${address}` : 'starting'} (process ${pid}) ` +
      `with the data in ${dataDir}. Stop it first, or name another folder in BURNOUT_DATA_DIR.`,
  );
}

/** A terminal shows only what needs attention, unless RUST_LOG asks for more. */
function showLog({ level, text }: LogLine) {
  if (process.env.RUST_LOG || level?.toUpperCase() !== 'INFO') console.log(text);
}

async function failureOf(name: string, running: Running): Promise<never> {
  const cause = await running.exited;
  const lastWords = running.output().split('\n').slice(-3).join('\n');
  throw new Problem(`${lastWords}\n${name} stopped unexpectedly (${cause}). Start again to carry on.`);
}

/** Runs the whole product until asked to stop, or until one of its parts ends. */
export async function serve({ demo = false }): Promise<void> {
  const { host, port } = wantedAddress();
  const { dataDir, databaseUrl } = openStore(demo);
  const stop = watchForStop();
  let address: string | undefined;
  let ending = false;
  const lock = await takeFolder(dataDir, () => ({ address, stopping: ending || stop.isMade() }));
  const cluster = new Cluster(dataDir);
  let server: Awaited<ReturnType<typeof startServer>> | undefined;

  async function run(): Promise<never> {
    await requireFree({ host, port });
    // Before the builds, since a missing Postgres may need the person's help.
    const postgres = databaseUrl ? undefined : await cluster.start();
    const [program, webDir] = await Promise.all([ensureServer(), ensureWebApp()]);
    const env = {
      ...process.env,
      ...serverEnvironment(dataDir, databaseUrl ?? cluster.url),
      HOST: host,
      PORT: String(port),
      BURNOUT_WEB_DIR: webDir,
      // Made-up addresses must get no mail.
      ...(demo && { BURNOUT_DEMO: 'true', SMTP_URL: '' }),
    };
    // Until it listens, what the server says is either routine or part of the failure's message.
    server = await startServer(program, env, (line) => server && showLog(line));
    address = urlOf({ host, port: server.port });
    const closeWeeks = () => succeed(start(program, ['close-weeks'], { env }), 'The weekly job failed.');
    const signIns =
      demo &&
      (await (
        await import('../demo')
      ).ensureDemo({ address, dataDir, databaseUrl: cluster.url, closeWeeks }));

    console.log(`\nBurnout Tracker is running at ${address}`);
    console.log(`Data: ${databaseUrl ? 'the database in DATABASE_URL, and ' : ''}${dataDir}`);
    if (signIns) console.log(signIns);
    console.log('Press Ctrl-C to stop.');
    return Promise.race([
      failureOf('The server', server),
      ...(postgres ? [failureOf('PostgreSQL', postgres)] : []),
    ]);
  }

  try {
    await Promise.race([stop.made, run()]);
  } finally {
    ending = true;
    await server?.stop();
    await cluster.close();
    lock.release();
  }
  // Ends any build that Ctrl-C interrupted, too.
  process.exit(0);
}
