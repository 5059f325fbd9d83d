import { expect, newEmail, PASSWORD, test } from '../support';
import { Api } from '../support/api';
import type { Mailbox } from '../support/mail';

const NEW_PASSWORD = 'tea and toast at midnight';

/** What a stranger could compare between two addresses. */
async function answerTo(api: Api, path: string, body: object) {
  const answer = await api.request('POST', path, body);
  return { status: answer.status, body: answer.body };
}

async function signUp(api: Api, mailbox: Mailbox) {
  const person = { email: newEmail(), password: PASSWORD };
  await api.post('/auth/register', person);
  const tokens = await api.post('/auth/confirm', { ...person, code: await mailbox.nextCode(person.email) });
  return { ...person, api: api.withToken(tokens.accessToken) };
}

test('an account exists only once its mailed code is confirmed', async ({ startStack, mailbox }) => {
  const stack = await startStack(mailbox.env);
  const { api } = stack;
  const person = { email: newEmail(), password: PASSWORD };
  const confirm = (body: object) => answerTo(api, '/auth/confirm', { ...person, ...body });
  expect(await api.get('/config')).toMatchObject({ mail: true });

  // A stranger asks first, with a password of their own.
  await api.post('/auth/register', { ...person, password: NEW_PASSWORD });
  const firstCode = await mailbox.nextCode(person.email);
  await stack.sql(`UPDATE signup_codes SET expires_at = expires_at - interval '31 minutes'`);
  expect(await answerTo(api, '/auth/register', person)).toEqual({
    status: 202,
    body: { confirmationRequired: true },
  });
  const code = await mailbox.nextCode(person.email);
  expect(await stack.sql('SELECT FROM users')).toEqual([]);

  const refused = { status: 400, body: { error: { code: 'invalid_code', field: 'code' } } };
  expect(await confirm({ code: firstCode })).toMatchObject(refused);
  expect(await confirm({ code, email: newEmail() })).toMatchObject(refused);
  expect(await confirm({ code: ` ${code.slice(0, 3)} ${code.slice(3)}` })).toMatchObject({ status: 200 });
  expect(await confirm({ code, password: NEW_PASSWORD })).toMatchObject(refused);
  await api.post('/auth/login', person);
  expect((await answerTo(api, '/auth/login', { ...person, password: NEW_PASSWORD })).status).toBe(401);
});

test('no answer tells whether an address has an account', async ({ startStack, mailbox }) => {
  const { api } = await startStack(mailbox.env);
  const [known, unknown] = [(await signUp(api, mailbox)).email, newEmail()];

  for (const path of ['/auth/login', '/auth/register', '/auth/confirm', '/auth/reset/request']) {
    const ask = (email: string) => answerTo(api, path, { email, password: NEW_PASSWORD, code: 'none' });
    expect(await ask(known), path).toEqual(await ask(unknown));
  }
  expect((await mailbox.next(known)).subject).toBe('You already have an account');
  expect((await mailbox.next(known)).subject).toBe('Choose a new password');
  expect(mailbox.unread).toMatchObject([{ to: unknown, subject: 'Your sign-up code' }]);
});

test('a mailed link resets the password, and points at the public address', async ({
  startStack,
  mailbox,
}) => {
  const { api } = await startStack({ ...mailbox.env, BURNOUT_PUBLIC_URL: 'https://checkin.example.com/' });
  const { email, api: signedIn } = await signUp(api, mailbox);

  await api.request('POST', '/auth/reset/request', { email }, { 'x-forwarded-host': 'other.example.com' });
  const [page, fragment] = (await mailbox.nextLink(email)).split('#');
  const { token, ...rest } = Object.fromEntries(new URLSearchParams(fragment));
  expect(rest).toEqual({ email });
  expect(new Set(mailbox.greetings)).toEqual(new Set(['checkin.example.com']));
  expect(page).toBe('https://checkin.example.com/app/reset-password');

  await api.post('/auth/reset', { token, password: NEW_PASSWORD });
  expect((await signedIn.request('GET', '/account')).body.error.code).toBe('session_ended');
  await api.post('/auth/login', { email, password: NEW_PASSWORD });
});

test('codes cannot be guessed, nor an inbox flooded, through a second server', async ({
  startStack,
  mailbox,
}) => {
  const stack = await startStack(mailbox.env);
  const servers = [stack.api, (await stack.addServer()).api];
  const person = { email: newEmail(), password: PASSWORD };
  const countOf = async (status: number, times: number, path: string, body: object) => {
    const tries = Array.from({ length: times }, (_, n) => answerTo(servers[n % 2], path, body));
    return (await Promise.all(tries)).filter((answer) => answer.status === status).length;
  };

  expect(await countOf(429, 8, '/auth/register', person)).toBe(3);
  expect(mailbox.unread).toHaveLength(5);
  expect(await countOf(429, 14, '/auth/confirm', { ...person, code: 'none' })).toBe(4);
  expect(
    await countOf(429, 1, '/auth/confirm', { ...person, code: await mailbox.nextCode(person.email) }),
  ).toBe(1);
});

test('when mail fails, sign-up says so and can be tried again', async ({ startStack, mailbox }) => {
  const { api, server } = await startStack(mailbox.env);
  const person = { email: newEmail(), password: PASSWORD };

  mailbox.refusal = { responseCode: 451, message: 'Not now' };
  for (let tries = 0; tries < 6; tries++)
    expect((await answerTo(api, '/auth/register', person)).body.error.code).toBe('unavailable');
  await expect.poll(() => server.log.join()).toContain('the mail server answered');
  expect(server.log.join()).not.toContain(person.email);

  mailbox.refusal = null;
  await api.post('/auth/register', person);
  await api.post('/auth/confirm', { ...person, code: await mailbox.nextCode(person.email) });
});

test('an address that the mail server refuses is called wrong, and a refused relay is not', async ({
  startStack,
  mailbox,
}) => {
  const { api, server } = await startStack(mailbox.env);
  const email = newEmail();
  for (const [message, error] of [
    ['No such user', { code: 'invalid_request', field: 'email' }],
    ['5.1.1 User unknown', { code: 'invalid_request', field: 'email' }],
    ['5.7.1 Relaying denied', { code: 'unavailable' }],
  ] as const) {
    mailbox.refusal = { responseCode: 550, message };
    expect(
      (await answerTo(api, '/auth/register', { email, password: PASSWORD })).body,
      message,
    ).toMatchObject({ error });
  }
  expect(server.log.join()).not.toContain(email);
  expect(new Set(mailbox.greetings)).toEqual(new Set(['example.com']));
});

test('a repeated confirmation signs in to the same account', async ({ startStack, mailbox }) => {
  const { api } = await startStack(mailbox.env);
  const person = { email: newEmail(), password: PASSWORD, keys: 'wrapped' };
  await api.post('/auth/register', person);
  const body = { ...person, code: await mailbox.nextCode(person.email) };
  const { userId } = await api.post('/auth/confirm', body);
  expect(await api.post('/auth/confirm', body)).toMatchObject({ userId });
  expect((await answerTo(api, '/auth/confirm', { ...body, password: NEW_PASSWORD })).status).toBe(400);
});

test("a stranger's tries block neither a person's sign-up nor their reset mail", async ({
  startStack,
  mailbox,
}) => {
  const { url } = await startStack({ ...mailbox.env, BURNOUT_TRUSTED_PROXIES: '127.0.0.1' });
  const [stranger, owner] = [new Api(url), new Api(url)];
  const person = { email: newEmail(), password: PASSWORD };
  for (const path of ['/auth/register', '/auth/confirm'])
    for (let tries = 0; tries < 70; tries++)
      await stranger.request('POST', path, { ...person, code: 'none' });
  expect(mailbox.unread.splice(0)).toHaveLength(5);

  await owner.post('/auth/register', person);
  await owner.post('/auth/confirm', { ...person, code: await mailbox.nextCode(person.email) });
  await stranger.post('/auth/reset/request', person);
  expect((await mailbox.next(person.email)).subject).toBe('Choose a new password');
});
