import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildIfStale } from './staleness';

let root;
const at = (path) => join(root, path);

async function builds(build = async () => writeFileSync(at('product'), '')) {
  const spy = jest.fn(build);
  await buildIfStale({ root, sources: ['src', 'absent.json'], product: at('product'), build: spy });
  return spy.mock.calls.length > 0;
}

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), 'burnout-test-'));
  mkdirSync(at('src'));
  writeFileSync(at('src/a.ts'), 'one');
  expect(await builds()).toBe(true);
});
afterEach(() => rmSync(root, { recursive: true }));

test.each([
  ['a new time on a file', false, () => utimesSync(at('src/a.ts'), 4e9, 4e9)],
  ['a new test', false, () => writeFileSync(at('src/a.test.ts'), 'test')],
  ['an edit', true, () => writeFileSync(at('src/a.ts'), 'two')],
  ['a rename', true, () => renameSync(at('src/a.ts'), at('src/b.ts'))],
  ['a deleted source', true, () => rmSync(at('src/a.ts'))],
  ['a deleted product', true, () => rmSync(at('product'))],
])('after %s, building again is %s', async (_, expected, change) => {
  change();
  expect(await builds()).toBe(expected);
});

test('what a failed build leaves is not trusted, even once the edit is undone', async () => {
  writeFileSync(at('src/a.ts'), 'broken');
  await expect(builds(() => Promise.reject(new Error('no')))).rejects.toThrow('no');
  writeFileSync(at('src/a.ts'), 'one');
  expect(await builds()).toBe(true);
});
