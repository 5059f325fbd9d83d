import { expect } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../../cli/src/project';
import { start, type Running } from '../../cli/src/system/process';
import { waitUntil } from '../../cli/src/system/wait';
import { Api } from './api';
import { test as base } from './fixtures';

const ADDRESS = /is running at (\S+)/;

export interface Process {
  pid: number;
  parent: number;
  command: string;
}

function livingProcesses(): Process[] {
  return execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,stat=,args='], { encoding: 'utf8' })
    .split('\n')
    .map((line) => /^\s*(\d+)\s+(\d+)\s+([^Z\s]\S*)\s+(.*)$/.exec(line))
    .flatMap((match) => (match ? [{ pid: +match[1], parent: +match[2], command: match[4] }] : []));
}

/** One `npm start`, as a person runs it. */
export class Launch {
  constructor(readonly running: Running) {}

  async ready(): Promise<Api> {
    const { output, hasExited } = this.running;
    await waitUntil(() => hasExited() || output().includes('Ctrl-C'), 100_000);
    expect(output()).toMatch(ADDRESS);
    return new Api(ADDRESS.exec(output())![1]);
  }

  async ended() {
    return { exit: await this.running.exited, output: this.running.output() };
  }

  /** A terminal sends it to the whole foreground group. */
  pressCtrlC() {
    process.kill(-this.running.child.pid!, 'SIGINT');
  }

  /** npm and everything that it has started. */
  processes(): Process[] {
    const all = livingProcesses();
    const family = all.filter(({ pid }) => pid === this.running.child.pid);
    for (const { pid } of family) family.push(...all.filter(({ parent }) => parent === pid));
    return family;
  }
}

export async function expectGone(processes: Process[]) {
  const pids = processes.map(({ pid }) => pid);
  await expect.poll(() => livingProcesses().filter(({ pid }) => pids.includes(pid))).toEqual([]);
}

interface Fixtures {
  /** Only its owner may enter it, as with root's home. */
  home: string;
  dataDir: string;
  npmStart: (env?: Record<string, string>, ...args: string[]) => Launch;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  home: async ({}, use) => {
    const home = mkdtempSync(join(tmpdir(), 'burnout-test-'));
    await use(home);
    rmSync(home, { recursive: true, force: true, maxRetries: 10 });
  },
  // Too long for a socket's path, and awkward in a shell or an address.
  dataDir: ({ home }, use) => use(join(home, "Zoë's data & more", 'deep'.repeat(25))),

  npmStart: async ({ dataDir }, use) => {
    const launches: Launch[] = [];
    await use((extra, ...args) => {
      const own = { DATABASE_URL: undefined, SMTP_URL: undefined, HOST: undefined, PORT: '0' };
      const env = { ...process.env, ...own, BURNOUT_TOKEN_SECRET: '', BURNOUT_DATA_DIR: dataDir, ...extra };
      const launch = new Launch(start('npm', ['start', '-s', '--', ...args], { cwd: PROJECT_ROOT, env }));
      launches.push(launch);
      return launch;
    });
    for (const { running } of launches) await running.stop();
  },
});
