import { button, expect, expectAccessible, newEmail, PASSWORD, submitWelcome } from '../support';
import { test } from '../support/launcher';

test('on a server that others can reach, sign-up takes the link that the launcher prints', async ({
  npmStart,
  page,
  newDevice,
}) => {
  const env = { BURNOUT_PUBLIC_URL: 'https://checkin.example.com' };
  const launch = npmStart(env);
  const { url } = await launch.ready();
  const [link, fragment] = /https:\/\/checkin\.example\.com\/(#\S+)/.exec(launch.running.output())!;
  const isIn = (device) => expect(button(device, "I've saved it")).toBeVisible();

  await page.goto(`${url}/${fragment}`);
  await submitWelcome(page, { email: newEmail(), password: PASSWORD });
  await expect(button(page, 'Create account')).toBeVisible();
  await expect(page.getByLabel('Invitation link')).toBeHidden();
  await button(page, 'Create account').click();
  await isIn(page);

  const replacement = (await npmStart(env, 'invitation-link', '--new').ended()).output;
  const other = await newDevice();
  await other.goto(url);
  await submitWelcome(other, { email: newEmail(), password: PASSWORD });
  await other.getByLabel('Invitation link').fill(link);
  await button(other, 'Create account').click();
  await expect(other.getByText('That invitation link no longer works.')).toBeVisible();
  await expectAccessible(other);
  await other.getByLabel('Invitation link').fill(replacement);
  await button(other, 'Create account').click();
  await isIn(other);
});
