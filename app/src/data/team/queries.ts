import type { TeamFigures } from '@burnout/core/teams';
import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { answerOf, hasCode, useApi } from '../api';
import type { components } from '../api/schema';
import { ACCOUNT_QUERY, useAccount } from '../session';

export type Org = components['schemas']['Org'];

export const ORG_QUERIES = 'org';
const REFRESH_MS = 60_000;

/** Keyed by the organisation, so that what is cached for one never shows under another's name. */
function useOrgQuery<T>(name: string, fetchIt: () => Promise<T>) {
  const queries = useQueryClient();
  const orgId = useAccount().data?.org?.id;
  return useQuery({
    queryKey: [ORG_QUERIES, orgId, name],
    enabled: orgId !== undefined,
    // Another admin can change the code, and people join while the dashboard is open.
    refetchInterval: REFRESH_MS,
    queryFn: () =>
      fetchIt().catch(async (error: unknown) => {
        // The person has left on another device, or the organisation has ended.
        if (hasCode(error, 'forbidden') || hasCode(error, 'not_found'))
          await queries.invalidateQueries({ queryKey: ACCOUNT_QUERY });
        throw error;
      }),
  });
}

/** The person's organisation. It has no data while they are in none. */
export function useOrg() {
  const api = useApi();
  return useOrgQuery<Org>('details', () => answerOf(api.GET('/org')));
}

/** What an admin must know before leaving or deleting their account. Null for anyone else. */
export function useAdminWarning(): { title: string; text: string } | null {
  const account = useAccount().data;
  const lastAdmin = useOrg().data?.lastAdmin;
  if (account?.role !== 'admin' || !account.org) return null;
  const ending = 'its code stops working and its weekly figures are erased. Members keep all their own data.';
  // The other admin may have left a moment ago, so an admin is never told that nothing will happen.
  return lastAdmin
    ? {
        title: `You are the last admin of ${account.org.name}`,
        text: `If you go, the organisation ends: ${ending} To keep it going, add another admin first.`,
      }
    : {
        title: `You are an admin of ${account.org.name}`,
        text: `It carries on while another admin remains. When the last one goes, it ends: ${ending}`,
      };
}

const onConnectionChange = (listener: () => void) => onlineManager.subscribe(listener);

/** The team's figures, which are the same for admins and members. The last answer outlasts a failure. */
export function useTeamFigures() {
  const api = useApi();
  const admin = useAccount().data?.role === 'admin';
  const online = useSyncExternalStore(onConnectionChange, () => onlineManager.isOnline());
  const { data, error, dataUpdatedAt, isFetching, refetch } = useOrgQuery<TeamFigures>('figures', () =>
    answerOf(api.GET(admin ? '/org/team-weeks' : '/org/published')),
  );
  return {
    figures: data,
    /** Why the last try failed. */
    problem: error?.message ?? null,
    /** The figures cannot be brought up to date just now. */
    offline: !online || error !== null,
    fetchedAt: dataUpdatedAt,
    fetching: isFetching,
    retry: () => void refetch(),
  };
}
