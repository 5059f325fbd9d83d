import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { Problem } from './problem';

const KEPT_CHARACTERS = 8000;
const STOP_GRACE_MS = 15_000;

export interface Running {
  child: ChildProcess;
  /** Resolves with the exit code, or with the name of the signal that ended the process. */
  exited: Promise<number | string>;
  hasExited(): boolean;
  /** The end of what it wrote to those of its streams that are piped. */
  output(): string;
  /** Sends the signal, and SIGKILL if that is not obeyed. Resolves once the process has gone. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface StartOptions extends SpawnOptions {
  /** What its process group is sent if we end first. */
  orphanSignal?: 'TERM' | 'INT' | 'KILL';
}

/**
 * Starts a process that cannot outlive this one. It gets a process group of its own, so that Ctrl-C reaches
 * only us and we can stop things in order.
 */
export function start(program: string, args: string[], options: StartOptions = {}): Running {
  const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options, detached: true });
  let output = '';
  const keep = (text: string) => (output = (output + text).slice(-KEPT_CHARACTERS));
  for (const stream of [child.stdout, child.stderr]) stream?.setEncoding('utf8').on('data', keep);

  let hasExited = false;
  const exited = new Promise<number | string>((resolve) => {
    child.on('error', (error) => keep(error.message));
    child.on('close', (code, signal) => {
      hasExited = true;
      resolve(signal ?? code ?? 1);
    });
  });
  if (child.pid) tether(child, options.orphanSignal ?? 'TERM');

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    const timer = setTimeout(() => child.kill('SIGKILL'), STOP_GRACE_MS);
    child.kill(signal);
    await exited;
    clearTimeout(timer);
  }
  return { child, exited, hasExited: () => hasExited, output: () => output.trim(), stop };
}

/**
 * Kills the child's process group if we die. No handler runs on kill -9, but the kernel closes our pipes, and this
 * shell waits on one.
 */
function tether(child: ChildProcess, signal: string) {
  const watcher = spawn('/bin/sh', ['-c', `read released || kill -s ${signal} -- -${child.pid}`], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  // Writing to the watcher fails if it has been killed, which is harmless.
  watcher.stdin.on('error', () => {});
  child.on('exit', () => watcher.stdin.end('\n'));
}

/** Throws `failure`, with what the process wrote, unless it ends well. */
export async function succeed(running: Running, failure: string): Promise<void> {
  if ((await running.exited) !== 0) throw new Problem(`${failure}\n${running.output()}`.trim());
}

/** Shows a tool's progress on stderr, which leaves stdout to the command's result. */
export const SHOW_PROGRESS: SpawnOptions = { stdio: ['ignore', 2, 2] };
