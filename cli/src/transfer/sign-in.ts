import { Connection } from '../device/connection';
import type { Device } from '../device/device';
import { Problem } from '../system/problem';

export interface SignInOptions {
  server: string;
  email: string;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function checkAddress(server: string): void {
  const url = URL.canParse(server) ? new URL(server) : undefined;
  if (!url || !/^https?:$/.test(url.protocol))
    throw new Problem('Give --server a whole address, as in https://tracker.example.com.');
  if (url.protocol === 'http:' && !LOOPBACK.test(url.hostname))
    console.error('Note: this address is not https, so anyone on the way could take over the account.');
}

async function passwordOf(email: string): Promise<string> {
  if (process.env.BURNOUT_PASSWORD) return process.env.BURNOUT_PASSWORD;
  if (!process.stdin.isTTY)
    throw new Problem('There is no terminal to ask for the password. Put it in BURNOUT_PASSWORD.');
  const { default: askHidden } = await import('@inquirer/password');
  return askHidden({ message: `Password of ${email}:` }, { output: process.stderr }).catch(() => {
    throw new Problem('No password was given.');
  });
}

/** Runs a task as a device of the person's, and ends its session whatever happens. */
export async function asDevice(
  { server, email }: SignInOptions,
  task: (device: Device, connection: Connection) => Promise<void>,
): Promise<void> {
  checkAddress(server);
  const connection = new Connection(server);
  try {
    await task(await connection.signIn(email, await passwordOf(email)), connection);
  } finally {
    // If this fails the session expires unused, as its tokens were only in memory.
    await connection.signOut().catch(() => undefined);
  }
}
