import { useQueryClient } from '@tanstack/react-query';
import { ApiError, hasCode } from '../api';
import { ACCOUNT_QUERY } from '../session';
import { ORG_QUERIES, type Account, type Org } from './queries';

interface Known {
  account?: Account;
  org?: Org;
}

interface Outcome<T> {
  /** What the answer changes. It shows even if the server cannot then be read again. */
  apply?: (answer: T, known: Required<Pick<Known, 'account'>> & Known) => Known;
  /** Tells from the state, read again, that a request whose answer was lost went through. */
  wentThrough?: (known: Known) => boolean;
}

const NO_ANSWER =
  "Can't reach the server, so this may or may not have gone through. Check your connection and try again.";

/** Sends a change, and then reads the state again whatever came of it: a lost answer is not a refusal. */
export function useChange() {
  const queries = useQueryClient();
  const account = () => queries.getQueryData<Account>(ACCOUNT_QUERY);
  const orgQuery = () => [ORG_QUERIES, account()?.org?.id, 'details'];
  const known = (): Known => ({ account: account(), org: queries.getQueryData<Org>(orgQuery()) });

  async function readAgain() {
    await Promise.all(
      [ACCOUNT_QUERY, [ORG_QUERIES]].map((queryKey) => queries.invalidateQueries({ queryKey })),
    );
    if (!account()?.org) queries.removeQueries({ queryKey: [ORG_QUERIES] });
  }

  return async function change<T>(
    request: Promise<T>,
    { apply, wentThrough }: Outcome<T> = {},
  ): Promise<void> {
    let answer: T;
    try {
      answer = await request;
    } catch (error) {
      await readAgain();
      const lost = hasCode(error, 'unreachable');
      if ((lost || hasCode(error, 'unavailable')) && wentThrough?.(known())) return;
      throw lost ? new ApiError('unreachable', NO_ANSWER) : error;
    }
    const before = account();
    if (!apply || !before) return readAgain();
    const after = apply(answer, { ...known(), account: before });
    // Setting a query to undefined leaves it alone.
    queries.setQueryData(ACCOUNT_QUERY, after.account);
    queries.setQueryData(orgQuery(), after.org);
    // This also drops any answer that is on its way, which would put the old state back.
    void readAgain();
  };
}
