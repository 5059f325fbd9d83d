import { byUse, checkTagName, STARTER_TAGS, startersLeft } from '.';
import { person, tag } from './testing/people';

const tags = [tag('Café'), tag('Gym', 'booster', { archived: true })];

test.each([
  ['   ', 'empty'],
  ['x'.repeat(41), 'tooLong'],
  ['🌿'.repeat(40), null],
  [' CAFE\u0301 ', 'taken'],
  ['gym', 'archived'],
])('the name %j has the problem %s', (typed, problem) => {
  expect(checkTagName(typed, tags).problem).toBe(problem);
});

test('a tag may be renamed to another spelling of its own name', () => {
  expect(checkTagName(' CAFÉ', tags, 'Café')).toEqual({ problem: null, name: 'CAFÉ' });
});

test('starters that the person has, archived or not, are not offered', () => {
  const left = startersLeft([tag('walk', 'booster', { archived: true })]);
  expect(left).toEqual(STARTER_TAGS.filter(({ name }) => name !== 'Walk'));
});

test("the most used come first, and today's logs do not reorder them", () => {
  const [journal, , today] = person([{ tagIds: ['c', 'Gym'] }, { tagIds: ['B'] }], {
    tags: [tag('B'), tag('a'), tag('c'), tags[1]],
  });
  expect(byUse(journal, today).map(({ name }) => name)).toEqual(['c', 'a', 'B']);
});
