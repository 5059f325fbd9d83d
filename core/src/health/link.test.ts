import { accountHealthLinked, checkedLink, newLink } from '.';

const linked = { state: 'linked', kinds: ['sleep', 'steps'], lastRead: '2026-03-02', announced: true };

test('a link stands while any kind is allowed, and is revoked with the last', () => {
  expect(checkedLink(linked, ['steps'])).toEqual({ ...linked, kinds: ['steps'] });
  expect(checkedLink(linked, [])).toEqual(newLink('revoked'));
});

test('a kind that is newly allowed is read from the beginning', () => {
  expect(checkedLink(linked, ['sleep', 'steps', 'hrv']).lastRead).toBeNull();
});

test('access given back in the store restores a revoked link, but not one ended in the app', () => {
  expect(checkedLink(newLink('revoked'), ['sleep']).state).toBe('linked');
  expect(checkedLink(newLink('unlinked'), ['sleep']).state).toBe('unlinked');
});

test('a phone that was never linked leaves the account as it is', () => {
  expect([true, false].map((current) => accountHealthLinked(null, current))).toEqual([true, false]);
});

test('a phone whose link ends clears the account once, and a linked one sets it again', () => {
  const revoked = checkedLink(linked, []);
  expect(accountHealthLinked(revoked, true)).toBe(false);
  expect(accountHealthLinked(linked, false)).toBe(true);
  expect(accountHealthLinked(checkedLink({ ...revoked, announced: true }, []), true)).toBe(true);
});
