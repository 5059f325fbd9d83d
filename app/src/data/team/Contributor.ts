import { figuresToSend, weekSecret, type WeeklyFigure } from '@burnout/core/teams';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { hasCode } from '../api';
import { useObservable, useUserData } from '../context';
import { useDeviceValue, useHistory, useJournal } from '../journal';
import { ACCOUNT_QUERY, useAccount } from '../session';
import type { Account } from './queries';

const RETRY_MS = 20_000;
const SENT = v.record(v.string(), v.nullable(v.number()));

function withFigure(account: Account | undefined, { weekStart, value }: WeeklyFigure): Account | undefined {
  if (!account?.membership) return undefined;
  const others = account.membership.countedWeeks.filter((week) => week !== weekStart);
  const countedWeeks = value === null ? others : [...others, weekStart];
  return { ...account, membership: { ...account.membership, countedWeeks } };
}

/** Keeps the server's copy of a member's weekly figures equal to their journal, one request at a time. */
export function Contributor({ orgId }: { orgId: string }) {
  const { api, loop, queryClient } = useUserData();
  const { data: account, isFetching } = useAccount();
  const sent = useDeviceValue('weekly-figures', SENT);
  const [history, { complete }, { state }] = [useHistory(), useJournal(), useObservable(loop.status)];
  // After a change of journal key, the week's earlier figure cannot be replaced. It stands until the week closes.
  const [unreachableWeeks, setUnreachableWeeks] = useState<string[]>([]);

  const { mutate, reset, isPending, isError } = useMutation({
    gcTime: 0,
    async mutationFn(figure: WeeklyFigure) {
      const { weekStart, value } = figure;
      try {
        await api.PUT('/org/contribution', {
          body: { ...weekSecret(loop.cipher!, orgId, weekStart), value },
        });
      } catch (error) {
        if (hasCode(error, 'already_contributed'))
          return setUnreachableWeeks((weeks) => [...weeks, weekStart]);
        // The week has closed, or the person has left or paused on another device.
        if (hasCode(error, 'invalid_request') || hasCode(error, 'forbidden'))
          await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY });
        throw error;
      }
      const open = Object.entries(sent.current() ?? {}).filter(([week]) =>
        account?.membership?.countedWeeks.includes(week),
      );
      await sent.set({ ...Object.fromEntries(open), [weekStart]: value });
      queryClient.setQueryData<Account>(ACCOUNT_QUERY, (known) => withFigure(known, figure));
    },
  });

  // Only from the whole journal as the server has it, so that a device that is behind undoes nothing.
  const ready = complete && state === 'saved' && sent.loaded && !isFetching && !isPending && !isError;
  const membership = account?.membership;
  const next =
    ready && loop.cipher && membership && !membership.paused
      ? figuresToSend(history, membership, sent.value ?? {}).find(
          ({ weekStart }) => !unreachableWeeks.includes(weekStart),
        )
      : undefined;
  const [weekStart, value] = [next?.weekStart, next?.value ?? null];
  useEffect(() => {
    if (weekStart) mutate({ weekStart, value });
  }, [weekStart, value, mutate]);

  useEffect(() => {
    if (!isError) return;
    const timer = setTimeout(reset, RETRY_MS);
    return () => clearTimeout(timer);
  }, [isError, reset]);
  return null;
}
