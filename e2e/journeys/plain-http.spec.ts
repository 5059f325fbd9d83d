import {
  button,
  checkIn,
  expect,
  heading,
  newEmail,
  PASSWORD,
  setClock,
  submitWelcome,
  test,
} from '../support';
import { keepRecoveryKey } from '../support/keys';

/** Not a loopback name, so the browser withholds Web Locks, `crypto.subtle` and `crypto.randomUUID`. */
const ORIGIN = 'http://checkin.test';

test('a person signs up and checks in on a plain-HTTP origin', async ({ page, context, api, faults }) => {
  await context.route(`${ORIGIN}/**`, async (route) => {
    const request = route.request();
    const url = request.url().replace(ORIGIN, api.url);
    // Or the server would take this for a visitor from elsewhere, and ask for an invitation.
    const headers = { ...(await request.allHeaders()), origin: api.url };
    await route.fulfill({ response: await route.fetch({ url, headers, maxRedirects: 0 }) });
  });
  const person = { email: newEmail(), password: PASSWORD };
  await setClock(page, '2026-03-04T21:00:00Z');
  await page.goto(`${ORIGIN}/app/`);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await submitWelcome(page, person);
  await button(page, 'Create account').click();
  await keepRecoveryKey(page);
  await button(page, 'Skip').click();
  await expect(heading(page, 'Join your organisation')).toBeVisible();
  await button(page, 'Skip').click();
  await checkIn(page, 'Evening check-in', { day: 2 });
  const account = await api.signIn(person);
  await expect.poll(() => account.api.rows('checkins')).toMatchObject([{ day: 2 }]);
  await page.close();
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  // Here that origin is the app's own.
  faults.push(...faults.splice(0).filter((fault) => !fault.startsWith(`Third-party request: ${ORIGIN}/`)));
});
