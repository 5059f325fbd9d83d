import { normal } from 'jstat';
import { addDays, dayNumber, weekdayOf } from '../../calendar';
import { journalOf, RATING_KEYS } from '../../journal';
import { entriesFrom, run } from '../../journal/testing/builders';
import { historyOf } from '../../scoring';
import { hasBadge, tagEffects } from '../effects';
import { seeded } from './seeded';

const CORRELATION = 0.4;
const MISSED = 0.1;
const WEEKEND_RELIEF = 8;

/** The chance of a log, from the weekday and whether there was one the day before. */
const HABITS = {
  random: () => 0.25,
  weekday: (weekday, _, favourite) => (weekday === favourite ? 0.8 : 0.08),
  streaky: (_, yesterday) => (yesterday ? 0.75 : 0.08),
};
const TEN_HABITS = 'random weekday streaky random weekday streaky random weekday streaky random'.split(' ');

/** Five ratings that come as near to a strain as whole stops allow, so that the real scoring is used. */
function ratingsFor(strain, random) {
  const stops = Math.max(0, Math.min(20, Math.round(strain / 5)));
  const turn = Math.floor(random() * 5);
  return Object.fromEntries(
    RATING_KEYS.map((key, at) => [key, 5 - Math.floor((stops + ((at + turn) % 5)) / 5)]),
  );
}

/**
 * A made-up person: strain around 45 with SD 12 and a day-to-day correlation of 0.4, easier weekends and a
 * tenth of days missed. The tags at the positions in `real` move the next day by 10 points.
 * `shift(day, weekday)` adds any other true pattern, and `records(day, tag)` is false while a tag goes unlogged.
 */
export function simulatePerson(
  seed,
  {
    days = 180,
    tagCount = 10,
    sd = 12,
    real = [],
    shift = (_day, _weekday) => 0,
    records = (_day, _tag) => true,
    leave = [],
  } = {},
) {
  const random = seeded(seed);
  const first = addDays('2026-01-05', seed % 7);
  const tags = Array.from({ length: tagCount }, (_, at) => {
    const kind = random() < 0.5 ? 'drainer' : 'booster';
    return {
      id: `tag-${at}`,
      name: `Tag ${at}`,
      kind,
      archived: false,
      habit: TEN_HABITS[at % 10],
      favourite: Math.floor(random() * 7),
      truth: real.includes(at) ? (kind === 'drainer' ? 10 : -10) : 0,
    };
  });

  let noise = normal.inv(random(), 0, sd);
  let logged = [];
  const entered = Array.from({ length: days }, (_, day) => {
    const weekday = weekdayOf(dayNumber(first) + day);
    noise = CORRELATION * noise + normal.inv(random(), 0, sd * Math.sqrt(1 - CORRELATION ** 2));
    const carried = logged.reduce((sum, tag) => sum + tag.truth, 0);
    const strain = 45 + noise + carried - (weekday >= 5 ? WEEKEND_RELIEF : 0) + shift(day, weekday);
    logged = tags.filter((tag) => random() < HABITS[tag.habit](weekday, logged.includes(tag), tag.favourite));
    logged = logged.filter((tag) => records(day, tag));
    return random() < MISSED ? null : { ...ratingsFor(strain, random), tagIds: logged.map((tag) => tag.id) };
  });
  const daymarks = leave.map((day) => ({ localDate: addDays(first, day), kind: 'leave' }));
  const journal = journalOf({ ...entriesFrom(run(first, entered)), tags, daymarks });
  return { journal, history: historyOf(journal.days), first, today: addDays(first, days - 1) };
}

/** Which two of the ten tags have a true effect. */
export const REAL_TAGS = { random: [0, 3], weekday: [1, 4], streaky: [2, 5] };

const holidayFrom = (first) => {
  const away = (day) => day >= first && day < first + 14;
  return { shift: (day) => (away(day) ? -20 : 0), records: (day) => !away(day) };
};
const spell = (day) => (day >= 140 ? 20 : 0);

/** What else goes on in a person's 180 days. A holiday is not marked as leave. */
export const LIVES = {
  steady: {},
  'hard spell': { shift: spell, records: (day, tag) => day >= 140 || tag.truth !== 0 },
  holiday: holidayFrom(100),
  'recent holiday': holidayFrom(150),
  'recent leave': { ...holidayFrom(150), leave: Array.from({ length: 14 }, (_, day) => 150 + day) },
  'slow drift': { shift: (day) => (30 * day) / 180 - 15 },
};
/** The real tags begin with the hard spell too, and so have only 40 days. */
export const ALL_BEGUN_LATE = { shift: spell, records: (day) => day >= 140 };

/** The percentages of tags with each grade, for tags with and without an effect. */
export function tagRates(people, real, life = LIVES.steady) {
  const effects = Array.from({ length: people }, (_, seed) => {
    const { journal, history, today } = simulatePerson(seed, { real, ...life });
    return tagEffects(journal, history, today);
  }).flat();
  const rates = (group) => {
    const share = (test) => (100 * group.filter(test).length) / group.length;
    return {
      matter: share(({ matters }) => matters),
      badged: share(hasBadge),
      confirmed: share(({ evidence }) => evidence === 'confirmed'),
      unlikely: share(({ evidence }) => evidence === 'unlikely'),
    };
  };
  return {
    idle: rates(effects.filter(({ tag }) => !tag.truth)),
    real: rates(effects.filter(({ tag }) => tag.truth)),
  };
}
