import { wasmArgon2id } from '@burnout/core/argon2';
import { TABLES } from '@burnout/core/journal';
import { parseRecoveryKey, passwordKeysOf } from '@burnout/core/keys';
import { exportFiles, zipOf } from '@burnout/core/transfer';
import { randomUUID } from 'node:crypto';
import { signedIn } from '../../core/src/store/testing/device';
import { ModelServer } from '../../core/src/sync/testing/model-server';
import { PROFILE } from '../../core/src/transfer/testing/files';
import {
  button,
  checkIn,
  expect,
  goTo,
  heading,
  newEmail,
  PASSWORD,
  rate,
  saveCheckIn,
  setClock,
  submitWelcome,
} from '../support';
import { chooseFile, confirmImport } from '../support/files';
import { keepRecoveryKey, NEW_PASSWORD } from '../support/keys';
import { test } from '../support/team';

const SUNDAY = '2026-03-08';
const MARKERS = {
  goal: 'Marked goal quokka',
  reflection: 'Marked reflection narwhal',
  tag: 'Marked tag axolotl',
  experiment: 'Marked habit pangolin',
  focus: 'Marked focus capybara',
  fileName: 'marked-file-okapi.zip',
  importedText: 'Marked import wombat',
  importedTag: 'Marked tag tapir',
  theme: 'screens',
  timezone: 'Atlantic/Reykjavik',
  cycle: 'WWNNOOOO',
  topic: 'lowSleep',
};
/** Ratings and other short values cannot be told from chance, so the names that they are stored under stand in. */
const FIELD_NAMES = ['"energy"', '"mood"', 'sleepMinutes', 'eveningReminder', 'daymarks', 'taglogs'];

/** A week that can be reviewed, and the tables that a browser cannot fill in one evening. */
async function madeUpExport() {
  const [localDate, tagId] = ['2026-03-03', randomUUID()];
  const rows = {
    tags: [{ id: tagId, name: MARKERS.importedTag, kind: 'drainer', theme: MARKERS.theme }],
    checkins: [2, 3, 4, 5, 6].map((day) => ({ localDate: `2026-03-0${day}`, kind: 'evening', day: 4 })),
    reflections: [{ localDate, text: MARKERS.importedText }],
    taglogs: [{ localDate, tagId }],
    healthdays: [{ localDate, sleepMinutes: 411, steps: 7213 }],
    insights: [{ localDate, state: 'tried', topic: MARKERS.topic }],
    daymarks: [{ localDate: '2026-02-27', kind: 'sick' }],
    experimentdays: [{ localDate, done: true }],
  };
  const app = await signedIn(new ModelServer());
  await app.save(Object.entries(rows).flatMap(([table, puts]) => puts.map((put) => ({ table, put }))));
  return Buffer.from(zipOf(exportFiles(await app.rows(), PROFILE, `${SUNDAY}T08:00:00.000Z`)));
}

/** As text, in a URL, as a list of bytes, in hex, and at each of the three places that it can have in base64. */
function formsOf(secret: string | Uint8Array): string[] {
  const bytes = Buffer.from(secret);
  const inBase64 = [0, 1, 2].map((skipped) =>
    bytes.subarray(skipped, bytes.length - ((bytes.length - skipped) % 3)),
  );
  return [
    ...(typeof secret === 'string' ? [secret, encodeURIComponent(secret), secret.replaceAll(' ', '+')] : []),
    bytes.join(),
    bytes.toString('hex'),
    bytes.toString('hex').toUpperCase(),
    ...inBase64.flatMap((part) => [part.toString('base64'), part.toString('base64url')]),
    // A shorter run would turn up in ciphertext by chance.
  ].filter((form) => form === secret || form.length >= 8);
}

test.use({ timezoneId: MARKERS.timezone });

test('after every feature is used, no request, log or dump holds an entry, a password or a key', async ({
  page,
  context,
  teams,
}) => {
  test.slow();
  const { stack } = teams;
  const email = newEmail();
  const open = (path) => page.goto(`${stack.url}/app/${path}`);
  const requests = [];
  context.on('request', (request) => {
    const sent = (headers) => `${request.url()} ${JSON.stringify(headers)} ${request.postData() ?? ''}`;
    requests.push(request.allHeaders().then(sent, () => sent(request.headers())));
  });
  await teams.setClock(`${SUNDAY}T20:00:00Z`);
  await setClock(page, `${SUNDAY}T15:00:00Z`);
  const recoveryKeys = [];

  await test.step('sign up, with reminders', async () => {
    await page.goto(stack.url);
    await submitWelcome(page, { email, password: PASSWORD });
    await button(page, 'Create account').click();
    recoveryKeys.push(await keepRecoveryKey(page));
    await page.getByLabel('Evening time').fill('21:37');
    await button(page, 'Add to my calendar').click();
    await expect(heading(page, 'Join your organisation')).toBeVisible();
    await button(page, 'Skip').click();
  });

  await test.step('check in, with a goal, a reflection and a tag', async () => {
    await checkIn(page, 'Morning check-in', { energy: 4, mood: 4, sleep: 4 });
    await button(page, 'Set a goal for today').click();
    await page.getByRole('textbox', { name: 'Goal', exact: true }).fill(MARKERS.goal);
    await page.keyboard.press('Enter');
    await page.getByRole('checkbox', { name: MARKERS.goal }).click();
    await setClock(page, `${SUNDAY}T20:00:00Z`);
    await open(`check-in/${SUNDAY}/evening`);
    await rate(page, { day: 4, recovery: 5 });
    await page.getByRole('textbox', { name: 'Reflection' }).fill(MARKERS.reflection);
    await saveCheckIn(page);
    await goTo(page, 'Boosters & Drainers', 'Add your own');
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill(MARKERS.tag);
    await button(page, 'Add').click();
    await page.getByRole('checkbox', { name: `Log ${MARKERS.tag} for today` }).click();
    // A reload sends the page's address to the server, so that must not name the tag.
    await button(page, new RegExp(`^${MARKERS.tag}`)).click();
    await expect(heading(page, MARKERS.tag)).toBeVisible();
    await page.reload();
  });

  await test.step('import, choose a focus and start an experiment', async () => {
    await open('today');
    await goTo(page, 'Settings', 'Import');
    await chooseFile(page, await madeUpExport(), MARKERS.fileName);
    await confirmImport(page);
    await open('today');
    await button(page, 'Your weekly review is ready').click();
    await button(page, 'Write your own').click();
    await page.getByLabel('Focus', { exact: true }).fill(MARKERS.focus);
    await button(page, 'Save').click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveText([MARKERS.focus]);
    await open('new-experiment');
    await page.getByLabel('What will you do?').fill(MARKERS.experiment);
    await button(page, /^Start to/).click();
    await expect(page.getByText(/Tall marks/)).toBeVisible();
  });

  await test.step('set a rota, and join a team', async () => {
    await open('today');
    await goTo(page, 'Settings', 'Work and leave', 'Set your usual week or rota');
    await page.getByRole('radio', { name: 'Rota', exact: true }).click();
    await page.getByRole('radio', { name: '2 days, 2 nights, 4 off' }).click();
    await button(page, 'Save pattern').click();
    await expect(button(page, 'Save pattern')).toBeHidden();
    await open('today');
    await goTo(page, 'Settings', 'Organisation');
    await page.getByRole('textbox', { name: /code/i }).fill((await teams.found()).inviteCode);
    await button(page, 'Check the code').click();
    await button(page, 'Join').click();
    await expect.poll(() => teams.storedFigures()).toHaveLength(1);
  });

  await test.step('change the password and the recovery key', async () => {
    await open('account/password');
    await page.getByLabel('Current password').fill(PASSWORD);
    await page.getByLabel('New password').fill(NEW_PASSWORD);
    const changed = page.waitForResponse('**/auth/password');
    await button(page, 'Change password').click();
    await changed;
    await open('today');
    await goTo(page, 'Settings', 'Password and sign-out', 'Recovery key', 'Make a new key');
    await page.getByRole('dialog').getByRole('button', { name: 'Make a new key' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    recoveryKeys.push(await keepRecoveryKey(page));
  });

  // The journal on the server has every table and every marker, so finding none below means something.
  const { api, journalKey } = await stack.api.signIn({ email, password: NEW_PASSWORD });
  const device = api.newDevice();
  await device.read();
  const rows = await device.replica.rows();
  expect(
    TABLES.filter((table) => rows[table].length === 0),
    'tables that were not used',
  ).toEqual([]);
  expect(Object.values(MARKERS).filter((marker) => !JSON.stringify(rows).includes(marker))).toEqual([]);

  const secrets = [...Object.values(MARKERS), ...FIELD_NAMES, journalKey];
  for (const password of [PASSWORD, NEW_PASSWORD])
    secrets.push(password, (await passwordKeysOf(email, password, wasmArgon2id)).passwordKey);
  for (const key of recoveryKeys) secrets.push(key, key.replaceAll('-', ''), parseRecoveryKey(key).key);
  const forms = secrets.flatMap(formsOf);

  await page.close();
  const seen = {
    requests: (await Promise.all(requests)).join('\n'),
    log: stack.server.log.join('\n'),
    dump: await stack.postgresTool('pg_dump', stack.postgres.adminUrl),
  };
  expect(seen).toEqual({
    requests: expect.stringContaining(`day/${SUNDAY}`),
    log: expect.stringMatching(/\S/),
    dump: expect.stringContaining(`day/${SUNDAY}`),
  });
  for (const [place, text] of Object.entries(seen))
    expect
      .soft(
        forms.filter((form) => text.includes(form)),
        `found in the ${place}`,
      )
      .toEqual([]);
});
