import { closeSync, existsSync, mkdirSync, openSync, readFileSync, rmSync } from 'node:fs';
import { inProject, PROJECT_ROOT } from '../project';
import { start } from '../system/process';
import { NO_TESTS, withOutcome, type Counts } from './counts';

const REPORTS = 'test-results';

export const reportFile = (name: string) => inProject(REPORTS, name);

export const npmTool = (name: string) => inProject('node_modules/.bin', name);

export interface Outcome {
  counts: Counts;
  /** Shown if the step failed. */
  output: string;
}

interface Tool {
  name: string;
  command: [program: string, ...args: string[]];
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Shows the output as it comes. Only for a step that runs alone. */
  live?: boolean;
  /** Reads a test runner's counts: from `report` if it writes one, and otherwise from its output. */
  count?: (text: string) => Counts;
  report?: string;
}

/** Runs a tool to its end, with its output in a log of its own, so that overlapping steps stay readable. */
export async function runTool({ name, command, cwd, env, live, count, report }: Tool): Promise<Outcome> {
  mkdirSync(inProject(REPORTS), { recursive: true });
  if (report) rmSync(report, { force: true });
  const logFile = reportFile(`${name}.log`);
  const log = openSync(logFile, 'w');
  const [program, ...args] = command;
  const running = start(program, args, {
    cwd: cwd ?? PROJECT_ROOT,
    env: { ...process.env, ...env },
    stdio: live ? ['ignore', 'inherit', 'inherit'] : ['ignore', log, log],
    orphanSignal: 'INT',
  });
  closeSync(log);
  const exitedWell = (await running.exited) === 0;

  const output = readFileSync(logFile, 'utf8') + running.output();
  const text = report ? existsSync(report) && readFileSync(report, 'utf8') : output;
  const counts = count && text ? count(text) : NO_TESTS;
  // A runner that found no test has checked nothing.
  return { counts: withOutcome(counts, exitedWell && (!count || counts.passed > 0)), output };
}
