import { forEachPausing, type Pause } from './host';
import { isDiscarded, replacing, sameVersion, type Row } from './rows';
import type { Transaction } from './transaction';
import type { Answer } from './wire';

/** The mark clears only if the row is unchanged since it was sent. */
function acknowledge(transaction: Transaction, sent: Row, refused: string | undefined): void {
  const row = transaction.get(sent);
  if (!row?.unsent || !sameVersion(row, sent)) return;
  // If even the key of a discarded row is refused, the account has no version to fetch.
  const done = refused === undefined || isDiscarded(row);
  transaction.set(done ? { ...row, refused: undefined, unsent: undefined } : { ...row, refused });
}

/** The server alone decides merges. An unsent row waits for its verdict, which comes back once it is sent. */
export function takeRow(transaction: Transaction, pulled: Row): void {
  const row = transaction.get(pulled);
  if (!row || (!row.unsent && !sameVersion(row, pulled))) transaction.set(replacing(row, pulled));
}

/** For when the server may have lost rows, and cannot say which. */
export function markAllUnsent(transaction: Transaction, pause: Pause): Promise<void> {
  return forEachPausing(transaction.contents.allRows(), pause, (row) =>
    transaction.set({ ...row, unsent: true }),
  );
}

export async function mergeAnswer(transaction: Transaction, pushed: Row[], answer: Answer, pause: Pause) {
  if (answer.reset) {
    await markAllUnsent(transaction, pause);
  } else {
    await forEachPausing(pushed, pause, (row) => acknowledge(transaction, row, answer.refused.get(row)));
  }
  await forEachPausing(answer.rows, pause, (row) => takeRow(transaction, row));
  transaction.update({ cursor: answer.cursor, pulledOnce: transaction.state.pulledOnce || !answer.more });
}
