import { addDays, mondayOf, utcDateAt } from '@burnout/core/calendar';
import { weekSecret } from '@burnout/core/teams';
import { answerOf } from '../api';
import type { components } from '../api/schema';
import { useUserData } from '../context';
import { useAccount } from '../session';
import { useChange } from './changes';
import type { Account } from './queries';

export type Invitation = components['schemas']['Invitation'];
export type Departure = components['schemas']['Departure'];

function belongingTo(joined: Pick<Invitation, 'id' | 'name' | 'role'> | null, account: Account) {
  const org = joined && { id: joined.id, name: joined.name };
  const membership = joined && account.membership && { ...account.membership, rejoinBy: null };
  const role = joined?.role ?? 'member';
  return { account: { ...account, org, role, membership, orgEnded: false, membershipLapsed: false } };
}

/**
 * The secrets that withdraw the person's figures from the weeks in progress. A device without the journal's key has
 * none.
 */
export function useWeekSecrets() {
  const { loop } = useUserData();
  const account = useAccount().data;
  return () => {
    const { cipher } = loop;
    const orgId = account?.org?.id;
    if (!cipher || !orgId) return [];
    // The weeks are counted from the cached account and from the clock, since the first may be old and the second
    // wrong.
    const firstWeeks = [
      account.membership?.firstOpenWeek ?? [],
      addDays(mondayOf(utcDateAt(Date.now())), -7),
    ].flat();
    const weeks = new Set(firstWeeks.flatMap((first) => [0, 7, 14].map((days) => addDays(first, days))));
    return [...weeks].map((week) => weekSecret(cipher, orgId, week));
  };
}

/** What a member, or someone about to be one, can do. Each action needs the server. */
export function useOrgActions() {
  const { api } = useUserData();
  const change = useChange();
  const secrets = useWeekSecrets();

  return {
    lookUp: (inviteCode: string) => answerOf(api.POST('/org/lookup', { body: { inviteCode } })),

    join: (offer: Invitation, inviteCode: string, teamId: number | null) =>
      change(answerOf(api.POST('/org/join', { body: { inviteCode, teamId } })), {
        apply: (joined, { account }) => belongingTo(joined, account),
        wentThrough: ({ account }) =>
          account?.org?.id === offer.id &&
          !account.membership?.rejoinBy &&
          (offer.role === 'member' || account.role === 'admin'),
      }),

    create: (name: string) =>
      change(answerOf(api.POST('/org', { body: { name } })), {
        apply: (org, { account }) => ({ ...belongingTo(org, account), org }),
        wentThrough: ({ account }) => account?.role === 'admin',
      }),

    leave: (body: Departure) =>
      change(api.POST('/org/leave', { body }), {
        apply: (_, { account }) => belongingTo(null, account),
        wentThrough: ({ account }) => account?.org === null,
      }),

    forgetEnded: () => change(api.DELETE('/org/ended')),

    moveTo: (teamId: number | null) =>
      change(api.PUT('/org/own-team', { body: { teamId } }), {
        wentThrough: ({ org }) => org?.teamId === teamId,
      }),

    setPaused: (paused: boolean) =>
      change(api.PUT('/org/paused', { body: { paused, secrets: paused ? secrets() : [] } }), {
        apply: (_, { account }) => ({
          account: {
            ...account,
            membership: account.membership && { ...account.membership, paused, countedWeeks: [] },
          },
        }),
        wentThrough: ({ account }) => account?.membership?.paused === paused,
      }),
  };
}
