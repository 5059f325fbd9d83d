import { expect, newEmail, PASSWORD, test, type Api } from '../support';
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
  const [page, token] = (await mailbox.nextLink(email)).split('#token=');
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

  mailbox.refusing = true;
  for (let tries = 0; tries < 6; tries++)
    expect((await answerTo(api, '/auth/register', person)).body.error.code).toBe('unavailable');
  await expect.poll(() => server.log.join()).toContain('the mail server answered');
  expect(server.log.join()).not.toContain(person.email);

  mailbox.refusing = false;
  await api.post('/auth/register', person);
  await api.post('/auth/confirm', { ...person, code: await mailbox.nextCode(person.email) });
});
