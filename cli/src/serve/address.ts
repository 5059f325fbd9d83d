import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { Problem } from '../system/problem';
import { waitUntil } from '../system/wait';

/** The server of a launcher that was just killed may need a moment to let go. */
const RELEASE_LIMIT_MS = 1000;

export interface Address {
  host: string;
  port: number;
}

export function wantedAddress(): Address {
  const port = process.env.PORT?.trim() || '8080';
  if (!/^\d+$/.test(port) || Number(port) > 65535)
    throw new Problem(`PORT must be a number from 0 to 65535, not "${port}".`);
  return { host: process.env.HOST || '127.0.0.1', port: Number(port) };
}

async function isFree({ host, port }: Address): Promise<boolean> {
  const probe = createServer();
  try {
    await once(probe.listen(port, host), 'listening');
    await once(probe.close(), 'close');
    return true;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE') return false;
    throw new Problem(`Cannot listen on ${host}, port ${port}. Check HOST and PORT. (${message})`);
  }
}

/** Checked before the builds, so that nobody waits minutes to hear that the port is taken. */
export async function requireFree(address: Address): Promise<void> {
  if (await waitUntil(() => isFree(address), RELEASE_LIMIT_MS)) return;
  throw new Problem(
    `Port ${address.port} is taken by another program. ` +
      `Stop that program, or choose another port, such as PORT=${(address.port % 65535) + 1}.`,
  );
}

const isEveryAddress = (host: string) => host === '0.0.0.0' || host === '::';

/** What to type into a browser on this machine. */
export function urlOf({ host, port }: Address): string {
  if (isEveryAddress(host)) return `http://127.0.0.1:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** What links for other people start with, when no public address is set. */
export function urlForOthers({ host, port }: Address): string {
  const own = Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []);
  const onNetwork = own.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  return urlOf({ host: (isEveryAddress(host) && onNetwork) || host, port });
}
