import type { TeamFigures } from '@burnout/core/teams';
import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';
import { answerOf, hasCode, useApi } from '../api';
import type { components } from '../api/schema';
import { ACCOUNT_QUERY, useAccount } from '../session';

export type Account = components['schemas']['Account'];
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

const onConnectionChange = (listener: () => void) => onlineManager.subscribe(listener);

/**
 * The figures, which are the same for admins and members: the last 12 weeks, or `all` of them. The last answer
 * outlasts a failure.
 */
export function useTeamFigures(all = false) {
  const api = useApi();
  const admin = useAccount().data?.role === 'admin';
  const online = useSyncExternalStore(onConnectionChange, () => onlineManager.isOnline());
  const { data, error, dataUpdatedAt, isFetching, refetch } = useOrgQuery<TeamFigures>(
    all ? 'all-figures' : 'figures',
    () =>
      answerOf(
        api.GET(admin ? '/org/team-weeks' : '/org/published', { params: { query: all ? { all } : {} } }),
      ),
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

/** The same, with the period that the person has chosen. The recent weeks stand in while the rest are fetched. */
export function useFiguresByPeriod() {
  const [all, setAll] = useState(false);
  const [recent, chosen] = [useTeamFigures(), useTeamFigures(all)];
  const fetchedAt = chosen.figures ? chosen.fetchedAt : recent.fetchedAt;
  return { ...chosen, figures: chosen.figures ?? recent.figures, fetchedAt, period: { all, setAll } };
}
