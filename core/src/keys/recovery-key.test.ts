import { parseRecoveryKey } from '.';

const WRITTEN = '000G-40R4-0M30-E209-185G-R38E-1YEB-X53K';
const key = Uint8Array.from({ length: 16 }, (_, index) => index);

test.each([
  WRITTEN,
  ' 000g 40r4 0m30 e209\n185g r38e 1yeb x53k. ',
  'OoOG40R40M30E209I85GR38ElYEBX53K',
  WRITTEN.replaceAll('-', '\u2013\u200b'),
])('%j is the key', (typed) => {
  expect(parseRecoveryKey(typed)).toEqual({ key });
});

test('any one wrong character is called a typo', () => {
  for (const [index, written] of [...WRITTEN].entries()) {
    if (written === '-') continue;
    for (const wrong of '0123456789ABCDEFGHJKMNPQRSTUVWXYZÉ'.replace(written, '')) {
      const typed = WRITTEN.slice(0, index) + wrong + WRITTEN.slice(index + 1);
      expect(parseRecoveryKey(typed).problem).toContain('typo');
    }
  }
});

test('a missing group is told by its length', () => {
  expect(parseRecoveryKey(WRITTEN.slice(5)).problem).toBe(
    'A recovery key has 32 letters and digits. This has 28.',
  );
});
