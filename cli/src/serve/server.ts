import { createInterface } from 'node:readline';
import { Problem } from '../system/problem';
import { start, type Running } from '../system/process';
import { tokenSecret } from './data-folder';

export interface LogLine {
  text: string;
  level?: string;
  message?: string;
  port?: number;
  needs_invitation?: boolean;
}

function parse(text: string): LogLine {
  try {
    return { ...(JSON.parse(text) as object), text };
  } catch {
    return { text };
  }
}

export function serverEnvironment(dataDir: string, databaseUrl: string): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: databaseUrl,
    BURNOUT_DATA_DIR: dataDir,
    BURNOUT_TOKEN_SECRET: process.env.BURNOUT_TOKEN_SECRET || tokenSecret(dataDir),
  };
}

/** Resolves once the server has migrated the database and is listening. */
export async function startServer(
  program: string,
  env: NodeJS.ProcessEnv,
  onLog: (line: LogLine) => void,
): Promise<Running & { port: number; needsInvitation: boolean }> {
  // All its state is in Postgres, so an orphan can go at once and free the port for the next start.
  const server = start(program, ['serve'], { env, orphanSignal: 'KILL' });
  const listening = new Promise<{ port: number; needsInvitation: boolean }>((resolve) => {
    for (const input of [server.child.stdout, server.child.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on('line', (text) => {
        const line = parse(text);
        if (line.message === 'listening' && line.port)
          resolve({ port: line.port, needsInvitation: line.needs_invitation === true });
        onLog(line);
      });
    }
  });
  const facts = await Promise.race([listening, server.exited.then(() => null)]);
  if (facts === null) throw new Problem(`The server did not start.\n${server.output()}`);
  return { ...server, ...facts };
}
