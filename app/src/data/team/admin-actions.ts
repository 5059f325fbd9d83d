import type { Action } from '@burnout/core/teams';
import { answerOf, useApi } from '../api';
import type { components } from '../api/schema';
import { useChange } from './changes';
import type { Org } from './queries';

export function useAdminActions() {
  const api = useApi();
  const change = useChange();
  const ofTeam = (teamId: number) => ({ params: { path: { teamId } } });
  const ofAction = (actionId: string) => ({ params: { path: { actionId } } });
  const named = (name: string) => ({
    wentThrough: ({ org }: { org?: Org }) => !!org?.teams.some((team) => team.name === name.trim()),
  });

  return {
    /** With `/org/rejoin`, members must also enter it. */
    newInviteCode: (before: Org, path: '/org/invite-code' | '/org/rejoin') =>
      change(answerOf(api.POST(path)), {
        apply: ({ inviteCode }, { org = before }) => ({ org: { ...org, inviteCode } }),
        wentThrough: ({ org = before }) => org.inviteCode !== before.inviteCode,
      }),

    makeAdminCode: (before: Org) =>
      change(answerOf(api.POST('/org/admin-code')), {
        apply: (adminCode, { org = before }) => ({ org: { ...org, adminCode } }),
        wentThrough: ({ org }) => !!org?.adminCode && org.adminCode.adminCode !== before.adminCode?.adminCode,
      }),

    cancelAdminCode: () =>
      change(api.DELETE('/org/admin-code'), { wentThrough: ({ org }) => org?.adminCode === null }),

    /** With the person's own id, they step down. */
    removeAdmin: (userId: string) =>
      change(api.DELETE('/org/admins/{userId}', { params: { path: { userId } } }), {
        wentThrough: ({ account, org }) =>
          account?.userId === userId
            ? account.role !== 'admin'
            : !!org?.otherAdmins.every((admin) => admin.userId !== userId),
      }),

    changeOrg: (body: components['schemas']['OrgChange']) => change(api.PATCH('/org', { body })),

    addTeam: (name: string) => change(api.POST('/org/teams', { body: { name } }), named(name)),
    renameTeam: (id: number, name: string) =>
      change(api.PATCH('/org/teams/{teamId}', { ...ofTeam(id), body: { name } })),
    retireTeam: (id: number) => change(api.DELETE('/org/teams/{teamId}', ofTeam(id))),

    recordAction: ({ id, ...body }: Action) =>
      change(api.PUT('/org/actions/{actionId}', { ...ofAction(id), body })),
    deleteAction: (id: string) => change(api.DELETE('/org/actions/{actionId}', ofAction(id))),
  };
}
