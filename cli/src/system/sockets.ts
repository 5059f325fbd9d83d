import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { connect, type Socket } from 'node:net';
import { join } from 'node:path';

/** A socket's path ends at 103 bytes on macOS and 107 on Linux. This leaves room for the socket's name. */
const LONGEST_FOLDER_BYTES = 80;

/** A name for `folder` under which its sockets can be reached: itself, or a private link if it is too long. */
export function socketFolder(folder: string): { path: string; release(): void } {
  // A comma would split the path into a list of hosts in a database's address.
  if (Buffer.byteLength(folder) <= LONGEST_FOLDER_BYTES && !folder.includes(','))
    return { path: folder, release() {} };
  // Not os.tmpdir(), which may be too long itself.
  const holder = mkdtempSync('/tmp/burnout-');
  const path = join(holder, 'link');
  symlinkSync(folder, path);
  return { path, release: () => rmSync(holder, { recursive: true, force: true }) };
}

/** Resolves with null if nothing listens there. */
export function connectTo(path: string): Promise<Socket | null> {
  return new Promise((resolve) => {
    const socket = connect(path, () => resolve(socket));
    socket.on('error', () => resolve(null));
  });
}
