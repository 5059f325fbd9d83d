import { useQueryClient } from '@tanstack/react-query';
import { answerOf, useApi } from '../api';
import type { components } from '../api/schema';
import { ACCOUNT_QUERY } from '../session';
import { ORG_QUERIES, type Org } from './queries';

type Account = components['schemas']['Account'];
export type Invitation = components['schemas']['Invitation'];
export type AdminCode = components['schemas']['AdminCode'];

/** Each needs the server. Its answer goes straight into the cache, so no screen waits on a second request. */
export function useOrgActions() {
  const api = useApi();
  const queries = useQueryClient();

  async function belongTo(joined: Invitation | null) {
    // An answer that is already on its way would put the old membership back.
    await queries.cancelQueries({ queryKey: ACCOUNT_QUERY });
    const org = joined && { id: joined.id, name: joined.name };
    queries.setQueryData<Account>(
      ACCOUNT_QUERY,
      (account) => account && { ...account, org, orgEnded: false, role: joined?.role ?? 'member' },
    );
    void queries.invalidateQueries({ queryKey: ACCOUNT_QUERY });
    if (joined) void queries.invalidateQueries({ queryKey: [ORG_QUERIES, joined.id] });
    else queries.removeQueries({ queryKey: [ORG_QUERIES] });
  }

  return {
    lookUp: (inviteCode: string) => answerOf(api.POST('/org/lookup', { body: { inviteCode } })),

    async join(inviteCode: string) {
      await belongTo(await answerOf(api.POST('/org/join', { body: { inviteCode } })));
    },

    async create(name: string) {
      await belongTo(await answerOf(api.POST('/org', { body: { name } })));
    },

    async leave() {
      await api.POST('/org/leave');
      await belongTo(null);
    },

    async forgetEnded() {
      await api.DELETE('/org/ended');
      await belongTo(null);
    },

    async regenerateInviteCode(org: Org) {
      const { inviteCode } = await answerOf(api.POST('/org/invite-code'));
      const queryKey = [ORG_QUERIES, org.id, 'details'];
      await queries.cancelQueries({ queryKey });
      queries.setQueryData<Org>(queryKey, { ...org, inviteCode });
    },

    makeAdminCode: () => answerOf(api.POST('/org/admin-code')),
  };
}
