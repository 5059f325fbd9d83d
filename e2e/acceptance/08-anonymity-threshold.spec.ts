import { button, checkIn, expect, expectAccessible, goTo, heading, setClock, signIn } from '../support';
import { figure, NOW, test } from '../support/team';

const MESSAGE = 'Not enough participants to display trends.';

test('four contributors give the message, and the fifth a median straight away', async ({
  page,
  teams,
  newDevice,
}) => {
  await signIn(page, await teams.stack.api.registerWithoutPassword({ onboarded: true }));
  await goTo(page, 'Settings', 'Organisation');
  await expectAccessible(page);
  await page.getByLabel('Organisation name').fill('Ward 7');
  await button(page, 'Create organisation').click();
  await expect(heading(page, 'Team')).toBeVisible();
  const code = await page.getByText(/^[A-Z2-9]{8}$/).innerText();

  await teams.contributors(code, [10, 20, 60, 70]);
  const fifth = await teams.stack.api.registerWithoutPassword({ onboarded: true });
  await fifth.api.post('/org/join', { inviteCode: code });
  await page.reload();
  await expect(figure(page, 'Members')).toHaveText(/^6/);
  await expect(figure(page, 'Contributors this week')).toHaveText(/^4/);
  await expect(page.getByText(MESSAGE)).toBeVisible();
  await expect(figure(page, 'Median score so far')).toBeHidden();
  await expectAccessible(page);

  const phone = await newDevice();
  await setClock(phone, NOW);
  await signIn(phone, fifth);
  await checkIn(phone, 'Evening check-in', { day: 2, recovery: 2 });
  await checkIn(phone, 'Morning check-in', { energy: 2, mood: 2, sleep: 2 });
  await checkIn(phone, 'Backfill Yesterday evening', { day: 4, recovery: 4 });
  await expect.poll(() => teams.storedFigures()).toEqual([10, 20, 40, 60, 70]);

  await goTo(page, 'Today');
  await goTo(page, 'Team');
  await expect(figure(page, 'Median score so far')).toHaveText(/^40Watch/);
  await expect(figure(page, 'Contributors this week')).toHaveText(/^5/);
  await expect(page.getByText(MESSAGE)).toBeHidden();
  await expect(page.getByText(/^Taken on 4 Mar, from 5 people/).first()).toBeVisible();
});
