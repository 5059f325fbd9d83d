import { CHECK_IN_KINDS, datesEnding, onDate } from '@burnout/core/calendar';
import { statusOf } from '@burnout/core/experiments';
import { cardsOnShow } from '@burnout/core/insights';
import { journalOf } from '@burnout/core/journal';
import { historyOf } from '@burnout/core/scoring';
import { tagEffects } from '@burnout/core/tags';
import { person } from './person';

// Only the weekday and the due check-in shape the story, so these are all the cases that there are.
const SLOTS = datesEnding('2026-03-08', 7).flatMap((localDate) =>
  CHECK_IN_KINDS.map((kind) => ({ localDate, kind })),
);

it.each(SLOTS)('has evidence, insights and a check-in to make on $localDate in the $kind', (now) => {
  const entries = person(now);
  const journal = journalOf(entries);
  const evidence = tagEffects(journal, historyOf(journal.days), now.localDate).map((tag) => tag.evidence);
  expect(evidence).toEqual(expect.arrayContaining(['confirmed', 'early', null]));
  expect(cardsOnShow(journal, historyOf(journal.days), now.localDate).length).toBeGreaterThan(1);
  expect(journal.reviews).toHaveLength(8);
  expect(journal.experiments.map((one) => statusOf(one, journal, now.localDate))).toEqual([
    'finished',
    'running',
  ]);
  expect(journal.days.length).toBeGreaterThan(160);
  expect(onDate(journal.days, now.localDate)?.[now.kind]).toBeUndefined();
});
