import { readFileSync } from 'node:fs';
import { button, checkIn, expect, expectAccessible, goTo, heading, setClock, signIn, test } from '../support';
import { launchFirefox } from '../support/engines/firefox';
import { stepsIn } from '../support/engines/steps';
import { EVENING_ZONE } from '../support/evening';

const SHOWN = `navigator.serviceWorker.ready.then((worker) => worker.getNotifications())
  .then((shown) => shown.map(({ title, data }) => ({ title, at: data.at })))`;
/** For two people to set a time, and one of them to check in. */
const TIME_TO_PREPARE_MS = 30_000;

test('Firefox rings with the page closed, and not once the check-in is done on another device', async ({
  startStack,
  pushService,
  newDevice,
}) => {
  test.slow();
  const stack = await startStack(pushService.env);
  const tab = await launchFirefox({ zone: EVENING_ZONE, preferences: pushService.firefoxPreferences });
  const { see, press, fill, click } = stepsIn(tab);
  // Each host name has storage and a subscription of its own.
  async function turnOnAt(origin, onboarded) {
    const account = await stack.api.register({ onboarded });
    await tab.goto(origin);
    await fill('Email', account.email);
    await fill('Password', account.password);
    await press('Continue');
    if (onboarded) {
      await press('Settings');
      await press('Reminders');
      await click('//*[@role="switch"][starts-with(., "Ring in this browser")]');
      await see('Send a test');
    } else {
      await press('Save reminders');
      await see('Join your organisation');
      await press('Skip');
    }
    await expect
      .poll(() => account.api.rows('settings'))
      .toMatchObject([{ onboarded: true, eveningReminder: '21:00' }]);
    await tab.goto('about:blank');
    const other = await newDevice({ timezoneId: EVENING_ZONE });
    await signIn(other, { ...account, password: '' });
    await goTo(other, 'Settings', 'Reminders');
    const nextRing = async () => (await account.api.post('/sync', {})).ringTimes[0];
    return { origin, other, nextRing, channel: [...pushService.channels.keys()].at(-1) };
  }
  /** Asked from a file that runs none of the app. */
  async function shownAt(origin) {
    await tab.goto(`${origin}/icon.svg`);
    return tab.evaluate(SHOWN);
  }

  try {
    const due = await turnOnAt(stack.url, false);
    const done = await turnOnAt(stack.url.replace('127.0.0.1', 'localhost'), true);
    const at = Math.ceil((Date.now() + TIME_TO_PREPARE_MS) / 60_000) * 60_000;
    const time = new Date(at).toLocaleTimeString('en-GB', { timeZone: EVENING_ZONE, timeStyle: 'short' });
    for (const { other, nextRing } of [due, done]) {
      await other.getByLabel('Evening time').fill(time);
      await other.getByLabel('Evening time').press('Enter');
      await expect.poll(nextRing).toBe(at);
    }

    await test.step('the check-in’s one request also moves the times', async () => {
      await button(done.other, 'Back').click();
      await goTo(done.other, 'Today');
      const bodies = [];
      done.other.on(
        'request',
        (request) => request.url().endsWith('/sync') && bodies.push(request.postDataJSON()),
      );
      await checkIn(done.other, 'Evening check-in', { day: 3 });
      await expect.poll(done.nextRing).toBeGreaterThan(at);
      expect(bodies.map(({ records, ringTimes }) => [records.length, ringTimes.length])).toEqual([[1, 48]]);
    });

    await test.step('only the check-in that is still due rings', async () => {
      await expect
        .poll(() => pushService.to(due.channel), { timeout: 120_000 })
        .toMatchObject([{ delivered: true }]);
      await expect.poll(() => shownAt(due.origin)).toEqual([{ title: 'Time to check in', at }]);
      expect(await shownAt(done.origin)).toEqual([]);
      expect(pushService.to(done.channel)).toEqual([]);
    });

    await test.step('its address opens the form, and saving takes the reminder away', async () => {
      await tab.goto(`${due.origin}/app/check-in?at=${at}`);
      await click('//*[@data-testid="day-2"]');
      await press('Save');
      await expect.poll(() => tab.evaluate(SHOWN)).toEqual([]);
    });

    await test.step('a subscription that the server has lost is renewed, and a test rings', async () => {
      await stack.sql('DELETE FROM push_subscriptions');
      await tab.goto(`${due.origin}/app/settings/reminders`);
      await expect.poll(() => stack.sql('SELECT 1 FROM push_subscriptions')).toHaveLength(1);
      await press('Send a test');
      await expect.poll(() => tab.evaluate(SHOWN)).toMatchObject([{ title: 'Reminders work' }]);
    });

    await test.step('signing out ends it on the server and in the browser', async () => {
      await tab.goto(`${due.origin}/app/account`);
      await click('//*[text()="Sign out"]');
      await see('Sign out?');
      await press('Sign out');
      await see('Is strain outpacing');
      await expect.poll(() => stack.sql('SELECT 1 FROM push_subscriptions')).toEqual([]);
      await expect.poll(() => [...pushService.channels.keys()]).toEqual([done.channel]);
      await expect.poll(() => tab.evaluate(SHOWN)).toEqual([]);
    });
  } finally {
    await tab.close();
  }
});

test('a late tap opens its own check-in, and the shortcut opens the due one unless it is done', async ({
  page,
  account,
}) => {
  await setClock(page, '2026-03-03T07:00:00Z');
  await signIn(page, account);
  await page.goto(`/app/check-in?at=${Date.parse('2026-03-02T21:00:00Z')}`);
  await expect(page).toHaveURL(/check-in\/2026-03-02\/evening$/);

  const [shortcut] = (await (await page.request.get('/manifest.webmanifest')).json()).shortcuts;
  await page.goto(shortcut.url);
  await expect(heading(page, 'Morning check-in')).toBeVisible();
  await page.getByTestId('mood-4').click();
  await button(page, 'Save').click();
  await expect(page.getByText('1 of 3 so far')).toBeVisible();
  await page.goto(shortcut.url);
  await expect(page.getByText('Your morning check-in is already done')).toBeVisible();
  await expect(page).toHaveURL(/today$/);
});

test('an iPhone’s tab is shown the way to the Home Screen, and offered a calendar file', async ({
  page,
  account,
}) => {
  await page.addInitScript(() => {
    delete window.PushManager;
    Object.defineProperties(navigator, { standalone: { value: false }, maxTouchPoints: { value: 5 } });
  });
  await signIn(page, account);
  await goTo(page, 'Settings', 'Reminders');
  await expect(page.getByText(/Tap Share, then Add to Home Screen/)).toBeVisible();
  await page.getByRole('switch', { name: /Evening reminder/ }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Add to my calendar').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(
    /DTSTART:\d{8}T210000\r\n.*BEGIN:VALARM/s,
  );
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, /^Reminders\s*Off in this browser/)).toBeVisible();
});

test('a browser that offers to install the app gets a button, once', async ({ page, account }) => {
  await signIn(page, account);
  await page.evaluate(() =>
    dispatchEvent(
      Object.assign(new Event('beforeinstallprompt'), { prompt: () => (document.body.id = 'asked') }),
    ),
  );
  await goTo(page, 'Settings', 'Reminders', 'Install the app');
  await expect(page.locator('#asked')).toBeVisible();
  await expect(button(page, 'Install the app')).toBeHidden();
});
