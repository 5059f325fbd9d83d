import { answerChange, nextInsight } from '../insights';
import { journalOf } from '../journal';
import { all, entriesFrom, run } from '../journal/testing/builders';
import { historyOf } from '../scoring';
import { insightRemovals, receiptOf } from '.';
import { noEntries } from './testing/files';

const TODAY = '2026-03-04';
const poorNights = (first, count) => entriesFrom(run(first, Array(count).fill({ ...all(4), sleep: 1 })));
const receiptFor = (entries, importedOn = TODAY) =>
  receiptOf({ ...noEntries(), ...entries }, 'days.csv', importedOn);

function insightFrom(...parts) {
  const journal = journalOf({ checkins: parts.flatMap(({ checkins }) => checkins) });
  return nextInsight(journal, historyOf(journal.days), TODAY);
}

test('an insight that was made from imported days goes with them, answered or not', () => {
  const [imported, own] = [poorNights('2026-03-01', 3), poorNights(TODAY, 1)];
  const insight = insightFrom(imported, own);
  for (const card of [insight, answerChange(insight, 'tried', TODAY).put]) {
    expect(insightRemovals(receiptFor(imported), journalOf({ ...own, insights: [card] }))).toEqual([
      { table: 'insights', remove: { localDate: TODAY } },
    ]);
  }
});

test('an insight that the person’s own entries bear out stays, whatever they entered later', () => {
  const imported = entriesFrom(run('2026-02-20', [all(4), all(4)]));
  const insight = insightFrom(imported, poorNights('2026-03-02', 3));
  expect(insight.topic).toBe('lowSleep');
  const remaining = journalOf({ ...poorNights('2026-03-02', 6), insights: [insight] });
  expect(insightRemovals(receiptFor(imported), remaining)).toEqual([]);
});

test('an insight from before the import, or out of its reach, stays even if its days were edited', () => {
  const remaining = journalOf({ insights: [insightFrom(poorNights('2026-03-02', 3))] });
  expect(insightRemovals(receiptFor(poorNights('2026-02-20', 3), '2026-03-05'), remaining)).toEqual([]);
  expect(insightRemovals(receiptFor(poorNights('2024-02-20', 3)), remaining)).toEqual([]);
});
