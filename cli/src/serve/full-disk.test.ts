import { tmpdir } from 'node:os';
import { Problem } from '../system/problem';
import { blameFullDisk } from './full-disk';

const stopped = (lastWords: string) =>
  new Problem(`${lastWords}\nPostgreSQL stopped unexpectedly (1). Start again to carry on.`);

test('a full disk is named, in place of advice that would fail', () => {
  const failure = stopped('PANIC:  could not write to file "pg_wal/xlogtemp.7": No space left on device');
  const { message } = blameFullDisk(failure, tmpdir()) as Problem;
  expect(message).toContain('The disk is full');
  expect(message).not.toContain('to carry on');
});

test('any other failure is left as it is', () => {
  const failure = stopped('LOG:  received immediate shutdown request');
  expect(blameFullDisk(failure, tmpdir())).toBe(failure);
});
