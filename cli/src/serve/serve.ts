import { ensureServer } from '../build/server';
import { ensureWebApp } from '../build/web';
import { Cluster } from '../postgres/cluster';
import { Problem } from '../system/problem';
import { start, succeed, type Running } from '../system/process';
import { requireFree, urlForOthers, urlOf, wantedAddress } from './address';
import type { Store } from './data-folder';
import { blameFullDisk } from './full-disk';
import { lockFolder, type Holder } from './lock';
import { serverEnvironment, startServer, type LogLine } from './server';
import { watchForStop } from './stop-request';

function inUse({ address, pid }: Holder, dataDir: string): Problem {
  return new Problem(
    `Burnout Score Tracker is already ${address ? `running at ${address}` : 'starting'} (process ${pid}) ` +
      `with the data in ${dataDir}. Stop it first, or name another folder in BURNOUT_DATA_DIR.`,
  );
}

/** A terminal shows only what needs attention, unless RUST_LOG asks for more. */
function showLog({ level, text }: LogLine) {
  if (process.env.RUST_LOG || level?.toUpperCase() !== 'INFO') console.log(text);
}

async function failureOf(name: string, running: Running): Promise<never> {
  const cause = await running.exited;
  const lines = running.output().split('\n');
  const lastWords = lines.filter((line, at) => at >= lines.length - 3 || line.includes('PANIC')).join('\n');
  throw new Problem(`${lastWords}\n${name} stopped unexpectedly (${cause}). Start again to carry on.`);
}

/** Runs the whole product until asked to stop, or until one of its parts ends. */
export async function serve(store: Store): Promise<void> {
  const { host, port } = wantedAddress();
  const { dataDir, databaseUrl } = store;
  const stop = watchForStop();
  let address: string | undefined;
  let publicUrl: string | undefined;
  let ending = false;
  const lock = await lockFolder(dataDir, () => ({ address, publicUrl, stopping: ending || stop.isMade() }));
  if ('holder' in lock) throw inUse(lock.holder, dataDir);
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
      ...store.env,
    };
    // Nothing is shown until the server listens: earlier lines are routine, or go into the message of a failed
    // start.
    server = await startServer(program, env, (line) => server && showLog(line));
    address = urlOf({ host, port: server.port });
    const reachedAt = process.env.BURNOUT_PUBLIC_URL || urlForOthers({ host, port: server.port });
    async function command(name: string) {
      const running = start(program, [name], { env: { ...env, BURNOUT_PUBLIC_URL: reachedAt } });
      await succeed(running, `${name} failed.`);
      return running.output();
    }
    const invitation = server.needsInvitation ? await command('invitation-link') : undefined;
    const lines = await store.prepare?.({
      address,
      dataDir,
      databaseUrl: databaseUrl ?? cluster.url,
      invitation,
      command,
    });
    publicUrl = reachedAt;

    console.log(`\nBurnout Score Tracker is running at ${address}`);
    console.log(`Data: ${databaseUrl ? 'the database in DATABASE_URL, and ' : ''}${dataDir}`);
    if (invitation)
      console.log(`Others can reach it and it has no mail, so signing up needs this link:\n  ${invitation}`);
    if (lines) console.log(lines);
    console.log('Press Ctrl-C to stop.');
    return Promise.race([
      failureOf('The server', server),
      ...(postgres ? [failureOf('PostgreSQL', postgres)] : []),
    ]);
  }

  try {
    await Promise.race([stop.made, run()]);
  } catch (error) {
    throw blameFullDisk(error, dataDir);
  } finally {
    ending = true;
    await server?.stop();
    await cluster.close();
    lock.release();
  }
  // Ends any build that Ctrl-C interrupted, too.
  process.exit(0);
}
