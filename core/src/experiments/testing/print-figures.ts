import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { journalOf } from '../../journal';
import { historyOf } from '../../scoring';
import { readFile } from '../../transfer';
import { verdictRates } from './simulation';

// Prints the experiment figures of docs/scoring.md, for the files named on the command line: one person each.
const people = [];
for (const path of process.argv.slice(2)) {
  const { entries } = await readFile(readFileSync(path), { newId: randomUUID });
  const journal = journalOf(entries);
  people.push({ journal, history: historyOf(journal.days) });
}
console.table({
  'useless, 28 days': verdictRates(people, { effect: 0 }),
  '10 points, 28 days': verdictRates(people, { effect: -10 }),
  '10 points, 42 days': verdictRates(people, { effect: -10, length: 42 }),
  '10 points, 28 days, weekdays only': verdictRates(people, { effect: -10, workdaysOnly: true }),
  '5 points, 28 days': verdictRates(people, { effect: -5 }),
});
