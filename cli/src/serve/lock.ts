import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { connectTo, socketFolder } from '../system/sockets';

export interface Holder {
  pid: number;
  address?: string;
  stopping?: boolean;
}

/**
 * Takes a data folder for this process, or says who has it. The lock is a listening socket: unlike a file with
 * a process id, it stops answering the moment that its holder dies.
 */
export async function lockFolder(
  dataDir: string,
  describe: () => Omit<Holder, 'pid'>,
): Promise<{ release(): void } | { holder: Holder }> {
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
    const answer = socket && (await text(socket).catch(() => ''));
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
