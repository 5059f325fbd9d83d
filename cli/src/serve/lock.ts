import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { Problem } from '../system/problem';
import { connectTo, socketFolder } from '../system/sockets';
import { waitUntil } from '../system/wait';

const ANSWER_LIMIT_MS = 10_000;
const STOPPING_LIMIT_MS = 30_000;
const SUSPENDED =
  'Another start has this data folder and does not answer. If it was suspended with Ctrl-Z, resume it with fg.';

export interface Holder {
  pid: number;
  address?: string;
  /** What its links start with. */
  publicUrl?: string;
  stopping?: boolean;
}

type Describe = () => Omit<Holder, 'pid'>;
type Lock = { release(): void } | { holder: Holder };

/** Takes a data folder for this process, or says who has it. A holder that is about to end is waited for. */
export async function lockFolder(dataDir: string, describe: Describe): Promise<Lock> {
  let lock!: Lock;
  await waitUntil(async () => {
    lock = await tryLock(dataDir, describe);
    return !('holder' in lock && lock.holder.stopping);
  }, STOPPING_LIMIT_MS);
  return lock;
}

/** The lock is a listening socket: unlike a file with a process id, it goes quiet the moment its holder dies. */
async function tryLock(dataDir: string, describe: Describe): Promise<Lock> {
  const sockets = socketFolder(dataDir);
  const path = join(sockets.path, 'launcher.sock');
  const server = createServer((socket) => {
    socket.on('error', () => {}).end(JSON.stringify({ pid: process.pid, ...describe() }));
  });

  for (;;) {
    try {
      await once(server.listen(path), 'listening');
      break;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    }
    const socket = await connectTo(path);
    if (!socket) rmSync(path, { force: true });
    socket?.setTimeout(ANSWER_LIMIT_MS, () => socket.destroy(new Problem(SUSPENDED)));
    // A holder that dies while it answers leaves the folder free for the next turn.
    const answer = socket && (await text(socket).catch((error) => (error instanceof Problem ? error : '')));
    if (answer instanceof Problem) throw answer;
    if (answer) {
      sockets.release();
      return { holder: JSON.parse(answer) as Holder };
    }
  }
  return {
    release() {
      server.close();
      sockets.release();
    },
  };
}
