import { TABLES } from '@burnout/core/journal';
import { expect, goTo, signIn } from '../support';
import { contribute, figure, test } from '../support/team';

test("an admin's own session is refused a member's scores, and is never told who the member is", async ({
  page,
  teams,
}) => {
  const { admin, inviteCode } = await teams.found();
  const member = await teams.colleague(inviteCode);
  await contribute(member, 73);
  await signIn(page, admin);
  const asking = page.waitForResponse('**/org/team-weeks');
  await goTo(page, 'Team');
  await expect(figure(page, 'Contributors this week')).toHaveText(/^1/);

  const authorization = (await (await asking).request().headerValue('authorization'))!;
  const get = (path: string) =>
    page.evaluate(
      async ([path, authorization]) => {
        const response = await fetch(path, { headers: { authorization } });
        return { status: response.status, text: await response.text() };
      },
      [path, authorization],
    );

  expect((await get(`/users/${admin.userId}/records`)).status).toBe(200);
  for (const table of ['records', 'scores', ...TABLES])
    expect((await get(`/users/${member.userId}/${table}`)).status, table).toBe(403);
  for (const path of ['/account', '/org', '/org/team-weeks', '/org/published']) {
    const { status, text } = await get(path);
    expect(status).toBe(200);
    for (const secret of [member.userId, member.email, ':73,']) expect(text).not.toContain(secret);
  }
});
