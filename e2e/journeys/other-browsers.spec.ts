import { strFromU8, unzipSync } from 'fflate';
import { HAS_WEBKIT } from '../../cli/src/system/browsers';
import { expect, newEmail, PASSWORD, test } from '../support';
import { launchFirefox } from '../support/engines/firefox';
import { relayTo } from '../support/engines/sockets';
import { stepsIn } from '../support/engines/steps';
import { launchWebKit } from '../support/engines/webkit';
import { EVENING_DATE, EVENING_ZONE } from '../support/evening';

const ENGINES = { Firefox: launchFirefox, ...(HAS_WEBKIT && { WebKit: launchWebKit }) };
const REFLECTION = 'A long day, then tea';
const OFFLINE_GOAL = 'Bed by eleven';
/** WebKit freezes a page that is left, and a write frozen with it blocks the next page. Repeats make the write last. */
const rateAndLeaveMidWrite = (path) => `void ((put) => {
  IDBObjectStore.prototype.put = function (...args) {
    IDBObjectStore.prototype.put = put;
    for (let repeats = 0; repeats < 3000; repeats++) put.apply(this, args);
    location.assign('${path}');
    return put.apply(this, args);
  };
  document.querySelector('[data-testid="day-3"]').click();
})(IDBObjectStore.prototype.put)`;

for (const [engine, launch] of Object.entries(ENGINES)) {
  test(`in ${engine}, a person signs up, checks in, works offline, and exports from a second device`, async ({
    baseURL,
  }) => {
    const relay = await relayTo(baseURL);
    // Each host name has storage and cookies of its own, which is all that sets devices apart.
    const [first, second] = ['127.0.0.1', 'localhost'].map((host) => `http://${host}:${relay.port}`);
    const tab = await launch({ zone: EVENING_ZONE });
    const { click, see, saved, press, fill } = stepsIn(tab);
    const email = newEmail();
    async function submitWelcome(address) {
      await tab.goto(address);
      await fill('Email', email);
      await fill('Password', PASSWORD);
      await press('Continue');
    }

    try {
      await test.step('sign up', async () => {
        await submitWelcome(first);
        await press('Create account');
        await press("I've saved it");
        for (const step of ['Set your reminders', 'Join your organisation']) {
          await see(step);
          await press('Skip');
        }
      });

      await test.step('check in, and reload', async () => {
        await press('Evening check-in');
        await click('//*[@data-testid="day-2"]');
        await fill('Reflection', REFLECTION);
        await press('Save');
        await see("Today's strain is 75");
        await saved();
        // A page that loads just as the service worker takes over can be left without it.
        await expect.poll(() => tab.evaluate('!!navigator.serviceWorker.controller')).toBe(true);
        await tab.goto(first);
        await see("Today's strain is 75");
      });

      await test.step('start offline, and add a goal', async () => {
        await expect.poll(() => tab.evaluate('navigator.serviceWorker.controller?.state')).toBe('activated');
        relay.setConnected(false);
        await tab.goto(first);
        await see("Today's strain is 75");
        await press('Set a goal');
        await fill('Goal', OFFLINE_GOAL);
        await press('Save');
        await see('Offline: ');
        relay.setConnected(true);
        await tab.goto(first);
        await see(OFFLINE_GOAL);
        await saved();
      });

      await test.step('leave in the middle of a write, and come back', async () => {
        await tab.goto(`${first}/app/check-in/${EVENING_DATE}/evening`);
        await see('Editing ');
        await tab.evaluate(rateAndLeaveMidWrite('/app/settings'));
        await see('Export');
        await press('Today');
        await see(OFFLINE_GOAL);
      });

      await test.step('sign in on a second device, and export', async () => {
        await submitWelcome(second);
        await see(OFFLINE_GOAL);
        await press('Settings');
        await press('Export');
        const files = unzipSync(await tab.download(() => press('Download ZIP')));
        const rows = (table) => JSON.parse(strFromU8(files[`${table}.json`]));
        expect(rows('checkins')).toMatchObject([{ kind: 'evening', day: 2 }]);
        expect(rows('reflections')).toMatchObject([{ text: REFLECTION }]);
        expect(rows('goals')).toMatchObject([{ text: OFFLINE_GOAL }]);
      });
    } finally {
      await tab.close();
      await relay.close();
    }
  });
}
