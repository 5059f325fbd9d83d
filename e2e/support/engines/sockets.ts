import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export async function listen(accept: (socket: Socket) => void) {
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => {});
    accept(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const hangUp = () => sockets.forEach((socket) => socket.destroy());
  return {
    port: (server.address() as AddressInfo).port,
    hangUp,
    async close() {
      hangUp();
      await once(server.close(), 'close');
    },
  };
}

/** A proxy that forwards nothing. A browser that is given it can reach loopback, and no outside host. */
export const deadEndProxy = () => listen((socket) => socket.end('HTTP/1.1 403 Forbidden\r\n\r\n').resume());

/** Another port for a server, which can be cut off. Unlike a browser's offline mode, that reaches service workers. */
export async function relayTo(serverUrl: string) {
  let connected = true;
  const { port, hangUp, close } = await listen((socket) => {
    if (!connected) return void socket.resetAndDestroy();
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    server.on('error', () => socket.destroy());
    socket.on('close', () => server.destroy());
    socket.pipe(server).pipe(socket);
  });
  return {
    port,
    close,
    setConnected(now: boolean) {
      connected = now;
      hangUp();
    },
  };
}
