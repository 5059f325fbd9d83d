import type { Marks } from './rows';

/** Entered rows are stamped from here on, and weak rows from the Unix epoch. */
const EARLIEST_ENTERED = Date.UTC(2000, 0, 1);
/** Weak versions step by 1 ms, so an edit also beats a run of them that it has not seen. */
const EDIT_STEP_MS = 50;

export function isWeak(row: Marks): boolean {
  return row.weak === true || row.stamp < EARLIEST_ENTERED;
}

/** Marks for what a person entered: later than the version replaced, whatever the clock says. */
export function enteredMarks(replaced: Marks | undefined, now: number): Marks {
  return {
    stamp: Math.max(now, EARLIEST_ENTERED, (replaced?.stamp ?? 0) + EDIT_STEP_MS),
    unsent: true,
    floor: replaced?.floor ?? replaced?.stamp ?? 0,
  };
}

/** Marks that beat the version replaced and nothing that was entered after it. */
export function nextMarks(replaced: Marks | undefined, atLeast = 0): Marks {
  return { stamp: Math.max((replaced?.stamp ?? 0) + 1, atLeast), unsent: true, floor: replaced?.floor };
}

/** Fixes a stamp before its first sending, so that every retry carries the same one. */
export function sealed<T extends Marks>(row: T, serverNow: number): T {
  if (row.floor === undefined) return row;
  const latest = Math.max(serverNow, row.floor + EDIT_STEP_MS);
  return { ...row, stamp: Math.min(row.stamp, latest), floor: undefined };
}

/** The smallest correction to the device's clock that puts the server's time within the request. */
export function clockOffset(serverTime: number, sentAt: number, answeredAt: number): number {
  return Math.max(serverTime - answeredAt, Math.min(0, serverTime - sentAt));
}
