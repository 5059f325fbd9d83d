import { Argument, Command } from 'commander';
import { reportProblem } from '../system/problem';
import { inWords, NO_TESTS, sum, withOutcome, type Counts } from './counts';
import { STEPS, type Step } from './steps';
import type { Outcome } from './tool';

async function outcomeOf(step: Step): Promise<Outcome> {
  try {
    const result = await step.run(step.name);
    return typeof result === 'string' ? { counts: NO_TESTS, output: '' } : result;
  } catch (error) {
    return { counts: withOutcome(NO_TESTS, false), output: String(error) };
  }
}

async function check(names: string[]) {
  const steps = STEPS.filter(({ name }) => names.length === 0 || names.includes(name));
  for (const need of new Set(steps.flatMap(({ needs = [] }) => needs))) await need();

  const results = new Map<string, { counts: Counts; line: string }>();
  async function runLane(lane: Step['lane']) {
    for (const step of steps.filter((step) => step.lane === lane)) {
      console.log(`…     ${step.name}`);
      const started = performance.now();
      const { counts, output } = await outcomeOf(step);
      const seconds = `${Math.round((performance.now() - started) / 1000)} s`.padStart(6);
      const tests = counts.passed ? `  ${inWords(counts)}` : '';
      const line = `${counts.failed ? 'FAIL' : 'ok  '}  ${step.name.padEnd(12)}${seconds}${tests}`;
      console.log(counts.failed ? `${output}\n${line}` : line);
      results.set(step.name, { counts, line });
    }
  }
  await Promise.all([runLane('rust'), runLane('node')]);
  await runLane('browser');

  const total = sum([...results.values()].map(({ counts }) => counts));
  console.log(`\n${steps.map(({ name }) => results.get(name)?.line).join('\n')}\n\n${inWords(total)}`);
  process.exitCode = total.failed ? 1 : 0;
}

await new Command('npm test --')
  .description('Sets up what it needs, then runs the linters, the type checks and every test.')
  .addArgument(new Argument('[steps...]', 'only these steps').choices(STEPS.map(({ name }) => name)))
  .action(check)
  .parseAsync()
  .catch(reportProblem);
