import { departmentsOf, departmentsReading } from '@burnout/core/teams';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { button, dial, expect, expectAccessible, goTo, signIn } from '../support';
import { test } from '../support/launcher';

test('the demo is whole, says that it is made up, and is made afresh on a later day', async ({
  page,
  npmStart,
  dataDir,
}) => {
  test.slow();
  const launch = npmStart({}, '--demo');
  const api = await launch.ready();
  const printed = launch.running.output();
  const password = /Password for both: +(.+)/.exec(printed)![1];
  const [person, admin] = printed.match(/\S+@\S+/g)!.map((email) => ({ email, password }));
  expect(readdirSync(dataDir)).toEqual(['demo']);

  const before = await api.signIn(admin);
  const figures = await before.api.get('/org/team-weeks');
  const { memberCount, weeks, actions } = figures;
  expect(memberCount).toBe(51);
  expect(weeks).toHaveLength(13);
  expect(departmentsReading(figures)?.headline).toMatch(/^Most strain: Customer Support/);
  expect(departmentsOf(figures).find(({ name }) => name === 'Legal')?.latest).toBeNull();
  expect(actions).toMatchObject([{ text: 'No meetings on Fridays' }]);
  for (const week of weeks.slice(0, 11))
    expect(week).toMatchObject({
      closed: true,
      medianScore: expect.any(Number),
      bandPct: expect.any(Object),
    });

  await signIn(page, { ...person, api });
  await expect(page.getByRole('banner')).toHaveText('Demo: these people and figures are made up');
  await expect(dial(page)).toHaveAccessibleName(/^Burnout score \d/);
  await expectAccessible(page);
  await goTo(page, 'Boosters & Drainers');
  await expect(button(page, /^Worked late.*confirmed/i)).toBeVisible();
  await page.close();

  await launch.running.stop();
  writeFileSync(join(dataDir, 'demo/made-for'), '2026-03-04 2026-03-04');
  const later = await npmStart({}, '--demo').ready();
  const after = await later.signIn(admin);
  expect(after.userId).not.toBe(before.userId);
  expect((await after.api.get('/org/team-weeks')).memberCount).toBe(51);
  expect((await before.api.at(later.url).request('GET', '/account')).body.error.code).toBe('account_deleted');
});
