import { availableParallelism } from 'node:os';
import { ensureServer } from '../build/server';
import { ensureWebApp } from '../build/web';
import { ensurePgBouncer, ensurePostgres } from '../postgres/programs';
import { withScratchCluster } from '../postgres/scratch';
import { inProject } from '../project';
import { ensureChromium, ensureFirefox, ensureWebKit, HAS_WEBKIT } from '../system/browsers';
import { ensureCargoTool, findCargo } from '../system/rust';
import { fromCargo, fromJest, fromPlaywright } from './counts';
import { checkSqlData } from './sql-data';
import { npmTool, reportFile, runTool, type Outcome } from './tool';

export interface Step {
  name: string;
  /** Steps of one lane run in turn, and the first two lanes side by side. Browsers get the machine alone. */
  lane: 'rust' | 'node' | 'browser';
  /** Done for every step before the first one starts, so that a missing program is reported at once. */
  needs?: (() => unknown)[];
  /** A build has no outcome: it throws if it fails. */
  run(name: string): Promise<Outcome | string>;
}

const WORKERS = Math.min(availableParallelism(), 6);

const script = (command: string) => (name: string) =>
  runTool({ name, command: ['npm', 'run', '--silent', command] });

const cargo = (name: string, args: string, extra?: Partial<Parameters<typeof runTool>[0]>) =>
  runTool({ name, command: [findCargo(), ...args.split(' ')], cwd: inProject('server'), ...extra });

/** In the release profile, so that a fresh clone compiles the dependencies once and not twice. */
const cargoTest = (name: string) =>
  withScratchCluster(({ adminUrl }) =>
    cargo(name, 'test --release --locked --no-fail-fast', {
      env: { TEST_DATABASE_URL: adminUrl },
      count: fromCargo,
    }),
  );

function jest(name: string): Promise<Outcome> {
  const report = reportFile('jest.json');
  const options = ['--ci', `--maxWorkers=${Math.max(2, WORKERS - 1)}`, '--json', `--outputFile=${report}`];
  return runTool({ name, command: [npmTool('jest'), ...options], count: fromJest, report });
}

function playwright(name: string): Promise<Outcome> {
  const report = reportFile('playwright.json');
  const options = ['--config=e2e', `--workers=${WORKERS}`, '--reporter=list,json'];
  return runTool({
    name,
    command: [npmTool('playwright'), 'test', ...options],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
    live: true,
    count: fromPlaywright,
    report,
  });
}

export const STEPS: Step[] = [
  {
    name: 'rustfmt',
    lane: 'rust',
    needs: [() => ensureCargoTool('fmt', 'rustfmt')],
    run: (name) => cargo(name, 'fmt --check'),
  },
  { name: 'server-build', lane: 'rust', run: ensureServer },
  {
    name: 'clippy',
    lane: 'rust',
    needs: [() => ensureCargoTool('clippy', 'clippy')],
    run: (name) => cargo(name, 'clippy --release --locked --all-targets -- -D warnings'),
  },
  { name: 'sql-data', lane: 'rust', needs: [findCargo, ensurePostgres], run: checkSqlData },
  { name: 'cargo-test', lane: 'rust', needs: [findCargo, ensurePostgres], run: cargoTest },
  { name: 'prettier', lane: 'node', run: script('format:check') },
  { name: 'tsc', lane: 'node', run: script('typecheck') },
  { name: 'eslint', lane: 'node', run: script('lint') },
  { name: 'web-build', lane: 'node', run: ensureWebApp },
  { name: 'jest', lane: 'node', needs: [ensurePostgres], run: jest },
  {
    name: 'playwright',
    lane: 'browser',
    needs: [
      ensurePostgres,
      ensurePgBouncer,
      ensureChromium,
      ensureFirefox,
      ...(HAS_WEBKIT ? [ensureWebKit] : []),
    ],
    run: playwright,
  },
];
