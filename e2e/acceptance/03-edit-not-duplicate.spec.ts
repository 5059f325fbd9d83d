import {
  all,
  button,
  checkIn,
  dial,
  entriesFrom,
  expect,
  rate,
  saveCheckIn,
  setClock,
  signIn,
  test,
} from '../support';

test('saving the morning again edits it, and the score follows', async ({ page, account }) => {
  await account.api.push(entriesFrom({ '2026-03-03': all(4) }));
  await setClock(page, '2026-03-04T07:00:00Z');
  await signIn(page, account);
  const mornings = async () =>
    (await account.api.rows('checkins')).filter((row) => row.localDate === '2026-03-04');

  await checkIn(page, 'Morning check-in', { energy: 4, mood: 4, sleep: 4 });
  await expect(dial(page)).toHaveAccessibleName(/score 25 /);
  await expect.poll(mornings).toHaveLength(1);
  const [{ id }] = await mornings();

  await button(page, /^Morning check-in.*Edit/).click();
  await expect(page.getByText('Editing Wednesday 4 March')).toBeVisible();
  await rate(page, { energy: 1 });
  await saveCheckIn(page);

  await expect(dial(page)).toHaveAccessibleName(/score 34 /);
  await expect.poll(mornings).toMatchObject([{ id, kind: 'morning', energy: 1, mood: 4, sleep: 4 }]);
});
