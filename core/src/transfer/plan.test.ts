import { DEFAULT_SETTINGS } from '../journal';
import { countOf, planImport, withTagChoices } from '.';
import { keyOf } from './tables';
import { entriesIn, named, noEntries } from './testing/files';

const SHEET = `date,energy,day,boosters,drainers,reflection
2026-03-05,2,2,Walk,Email,From the file
2026-03-03,3,3,Walk | Tea,,
`;
const planFor = async (text, existing = noEntries()) => planImport(await entriesIn(text), existing);

test('what is already there stays, and a tag of the same name takes the logs', async () => {
  const existing = await entriesIn('date,energy,drainers,reflection\n2026-03-05,5, WALK,Mine\n');
  const { additions, alreadyThere, span } = await planFor(SHEET, existing);
  expect(span).toEqual({ days: 2, first: '2026-03-03', last: '2026-03-05' });
  expect(alreadyThere).toMatchObject({ checkins: 1, reflections: 1, tags: 1, taglogs: 1 });
  expect(additions.checkins.map((entry) => keyOf('checkins', entry))).toEqual([
    '2026-03-05 evening',
    '2026-03-03 morning',
    '2026-03-03 evening',
  ]);
  expect(additions.reflections).toEqual([]);
  expect(additions.tags.map(({ name }) => name)).toEqual(['Email', 'Tea']);
  expect(additions.taglogs).toContainEqual({ localDate: '2026-03-03', tagId: existing.tags[0].id });
});

test('the same file adds nothing the second time', async () => {
  const { additions } = await planFor(SHEET);
  expect(countOf(additions)).toBe(12);
  expect(countOf((await planFor(SHEET, { ...noEntries(), ...additions })).additions)).toBe(0);
});

test('a tag can change its kind, or be left out with its logs', async () => {
  const { additions, newTags } = await planFor(SHEET);
  expect(newTags.map(({ tag, logCount }) => [tag.name, logCount])).toEqual([
    ['Walk', 2],
    ['Email', 1],
    ['Tea', 1],
  ]);
  const choices = new Map([
    [newTags[0].tag.id, 'leaveOut'],
    [newTags[2].tag.id, 'drainer'],
  ]);
  expect(named(withTagChoices(additions, choices))).toMatchObject({
    tags: [
      { name: 'Email', kind: 'drainer' },
      { name: 'Tea', kind: 'drainer' },
    ],
    taglogs: ['2026-03-05 Email', '2026-03-03 Tea'],
  });
});

test('an export’s settings are offered, and ticked where the person has not chosen their own', async () => {
  const incoming = {
    ...noEntries(),
    settings: [{ ...DEFAULT_SETTINGS, dayStart: '02:00', morningReminder: '16:00', healthLinked: true }],
  };
  const existing = {
    ...(await entriesIn(SHEET)),
    settings: [{ ...DEFAULT_SETTINGS, morningReminder: '08:00' }],
  };
  expect(planImport(incoming, existing).settings).toMatchObject([
    { title: 'Day start: 02:00', detail: 'Now 04:00', taken: true },
    { title: 'Morning reminder: 16:00', detail: 'Now 08:00', taken: false },
  ]);
});
