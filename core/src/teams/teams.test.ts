import { addDays } from '../calendar';
import {
  adviceFor,
  beforeAndAfter,
  departmentsOf,
  departmentsReading,
  directionOf,
  figuresToSend,
  joinLink,
  launchMessage,
  medianNote,
  readInvitation,
  sharesNote,
} from '.';

const FIRST = '2026-03-02';
const group = (medianScore, contributors = 12) => ({ contributors, medianScore, bandPct: null });
const week = (fields) => ({ weekStart: FIRST, closed: true, ...group(40), teams: [], pool: null, ...fields });
const weeksOf = (...medians) =>
  medians.map((medianScore, at) => week({ weekStart: addDays(FIRST, 7 * at), medianScore }));

describe('the direction', () => {
  it.each([
    [[40, 40, 45, 45], 'Strain is rising, now at 45'],
    [[40, 40, 44, 45], 'Strain is rising, now at 45'],
    [[40, 40, 44, 44], 'Strain is steady at 44'],
    [[45, 45, 40, 40], 'Strain is easing, now at 40'],
    [[38, 38, 45, 56, 56, 45, 38, 37], 'Strain peaked at 56 and is down to 37'],
    [[38, 56, 37], 'Strain peaked at 56 and is down to 37'],
    [[38, 38, 38, 38, 38, 60, 60, 37], 'Strain peaked at 60 and is down to 37'],
    [[90, 90, 40, 40, 40, 40, 41, 41, 41, 41], 'Strain has eased from 90 to 41'],
    [[40, 40, 40, 40, 40, 40, 40, 52], 'Strain is rising, now at 52'],
    [[30, 32, 35, 38, 40, 40, 41, 41, 42, 42], 'Strain has climbed from 30 to 42'],
    [[40, 30, 45, 40, 38, 40, 41, 40], 'Strain has gone up and down, now at 40'],
    [[40, null, 40, null, 50, 50, null, null], 'Strain is rising, now at 50'],
    [[40, 42], 'Strain is at 42, too early to tell a direction'],
    [[40, 40, null, null, null, null], 'No recent week has a median'],
    [[], 'Too early to tell a direction'],
  ])('of %j reads "%s"', (medians, headline) => {
    expect(directionOf(weeksOf(...medians)).headline).toBe(headline);
  });

  it('names the present and the peak, and leaves out the week in progress', () => {
    const { detail } = directionOf([...weeksOf(38, 56, 37), week({ closed: false, medianScore: 95 })]);
    expect(detail).toBe('The week of 16 Mar closed at 37. The peak was 56, in the week of 9 Mar.');
  });
});

it('asks an employer to cut the load when strain is rising or already elevated', () => {
  const first = (weeks) => adviceFor(weeks)[0].title;
  expect(first(weeksOf(30, 30, 40, 40))).toBe('Take something off the list');
  expect(first([...weeksOf(50), week({ closed: false, medianScore: 25 })])).toBe(
    'Take something off the list',
  );
  expect(first(weeksOf(49))).toBe('Protect breaks and evenings');
});

it('dates a median in progress, and gives a reason for what is withheld that says nothing of anyone', () => {
  const open = { closed: false, contributors: 8, nextMedianAt: 10, medianTakenAt: '2026-03-04T12:00:00Z' };
  expect(medianNote(week(open))).toMatch(/^Taken on [45] Mar, from 5 people$/);
  expect(medianNote(week(group(null, 1)))).toBe('Withheld: 1 contributor, fewer than 5');
  expect(sharesNote(week(open))).toBe('Shown once the week has closed');
  expect(sharesNote(week({ contributors: 9 }))).toBe('Withheld: 9 contributors, fewer than 10');
  expect(sharesNote(week({ contributors: 10 }))).toBe('Not published for this week');
  expect(sharesNote(week({ bandPct: {} }))).toBe('12 contributors, give or take 17 points');
});

describe('departments', () => {
  const team = (id, name, lastWeek = null) => ({ id, name, firstWeek: FIRST, lastWeek });
  const teams = [team(1, 'Stores'), team(2, 'Sales'), team(3, 'Legal'), team(4, 'Typo', FIRST)];
  const weeks = (...sales) =>
    weeksOf(...sales.map(() => 40)).map((each, at) => ({
      ...each,
      teams: [
        { id: 1, ...group(35) },
        { id: 2, ...group(sales[at]) },
      ],
      pool: group(30, 6),
    }));

  it('come most strained first, with nothing of a pooled team', () => {
    const departments = departmentsOf({ teams, weeks: weeks(45, 68) });
    expect(departments.map(({ name, latest }) => [name, latest])).toEqual([
      ['Sales', 68],
      ['Stores', 35],
      ['Legal', null],
      ['Pooled teams', 30],
    ]);
    expect(medianNote(departments[2].weeks[0])).toMatch(/^Pooled/);
    expect(departmentsOf({ teams: [teams[0]], weeks: weeks(45) })).toEqual([]);
  });

  it('name the one in trouble, and nobody when none is', () => {
    expect(departmentsReading({ teams, weeks: weeks(45, 68) }).headline).toBe(
      'Most strain: Sales, at 68 and rising',
    );
    expect(departmentsReading({ teams, weeks: weeks(45, 49) }).headline).toBe('No team stands out');
  });
});

it('compares whole weeks on either side of an action', () => {
  const weeks = weeksOf(10, 50, 50, 60, 60, 90, 40, 30);
  expect(beforeAndAfter({ date: '2026-04-10' }, weeks)).toBe(
    'Median 55 over the 4 weeks before, and 35 over the 2 weeks after.',
  );
  expect(beforeAndAfter({ date: '2026-04-20' }, weeks)).toBe(
    'Median 63 over the 4 weeks before, and 30 in the week after.',
  );
  expect(beforeAndAfter({ date: '2026-04-27' }, weeks)).toMatch(/No week since/);
});

describe("a member's figures", () => {
  const days = {
    '2026-03-01': 100,
    '2026-03-02': null,
    '2026-03-03': 40,
    '2026-03-08': 41,
    '2026-03-09': 70,
  };
  const history = { rated: Object.entries(days).map(([localDate, value]) => ({ localDate, value })) };
  const toSend = (countedWeeks, sent) =>
    figuresToSend(history, { firstOpenWeek: FIRST, countedWeeks }, sent).map(Object.values);

  it('are rounded means of Monday to Sunday, for open weeks only', () => {
    expect(toSend([], {})).toEqual([
      [FIRST, 41],
      ['2026-03-09', 70],
    ]);
  });

  it('are sent when they change, when the server has lost them, and as null when their days are gone', () => {
    const sent = { [FIRST]: 41, '2026-03-09': 70 };
    expect(toSend([FIRST, '2026-03-09'], sent)).toEqual([]);
    expect(toSend([FIRST, '2026-03-09'], { ...sent, [FIRST]: 40 })).toEqual([[FIRST, 41]]);
    expect(toSend([FIRST, '2026-03-16'], sent)).toEqual([
      ['2026-03-09', 70],
      ['2026-03-16', null],
    ]);
  });
});

it('reads a code from a pasted link or message', () => {
  const link = joinLink('https://example.com', 'AAAA2222', 3);
  expect(readInvitation(launchMessage('Ward 7', link, 'AAAA2222'))).toEqual({ code: 'AAAA2222', teamId: 3 });
  expect(readInvitation('aaaa 2222')).toEqual({ code: 'aaaa 2222', teamId: null });
});
