import { fromCargo, fromJest, fromPlaywright, inWords, NO_TESTS, withOutcome } from './counts';

test("adds up all of cargo's test programs", () => {
  const output = [
    'test result: ok. 12 passed; 0 failed; 0 ignored; 0 measured; 0 filtered out; finished in 0.01s',
    'test sync::ties ... FAILED',
    'test result: FAILED. 40 passed; 1 failed; 2 ignored; 0 measured; 0 filtered out; finished in 3.20s',
  ].join('\n');
  expect(inWords(fromCargo(output))).toBe('52 passed, 1 failed, 2 skipped');
});

test('counts a Jest file that could not load as a failure', () => {
  const report = {
    numPassedTests: 9,
    numFailedTests: 1,
    numPendingTests: 0,
    numTodoTests: 0,
    numRuntimeErrorTestSuites: 1,
  };
  expect(inWords(fromJest(JSON.stringify(report)))).toBe('9 passed, 2 failed');
});

test('counts a browser test that passed only on a second try as a failure', () => {
  const report = { stats: { expected: 5, unexpected: 0, flaky: 1, skipped: 0 } };
  expect(inWords(fromPlaywright(JSON.stringify(report)))).toBe('5 passed, 1 failed');
});

test('a failed step shows as a failure once, with or without failed tests', () => {
  expect(withOutcome(NO_TESTS, true).failed).toBe(0);
  expect(withOutcome(NO_TESTS, false).failed).toBe(1);
  expect(withOutcome({ passed: 3, failed: 2, skipped: 0 }, false).failed).toBe(2);
});
