import { createServer } from 'node:http';
import { ApiError } from './api-error';
import { answerOf, createApi, TIMEOUT_MS } from './client';

// A stand-in, because these are the answers of a broken line or a proxy, which the real server never gives.
let respond, address;
const seen = [];
const server = createServer((request, response) => {
  seen.push(request.headers.authorization);
  respond(request, response);
});
const json = (response, status, body, headers = {}) =>
  response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));
const refusal = (code) => ({ error: { code, message: 'No.', field: null } });

beforeAll(async () => {
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  address = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
afterEach(() => {
  seen.length = 0;
});

const credentials = {
  accessToken: async (refused) => (refused ? 'new' : 'old'),
  onError: async () => undefined,
};

test('a 401 gets one refresh and one retry', async () => {
  respond = ({ headers }, response) =>
    headers.authorization === 'Bearer new'
      ? json(response, 200, { email: 'a@example.com' })
      : json(response, 401, refusal('token_expired'));
  expect(await answerOf(createApi(address, credentials).GET('/account'))).toEqual({ email: 'a@example.com' });
  expect(seen).toEqual(['Bearer old', 'Bearer new']);
});

test('a second 401 is the caller’s error', async () => {
  respond = (_request, response) => json(response, 401, refusal('token_expired'));
  await expect(createApi(address, credentials).GET('/account')).rejects.toMatchObject({
    code: 'token_expired',
  });
  expect(seen).toHaveLength(2);
});

test('an error carries how long the server asks us to wait', async () => {
  respond = (_request, response) => json(response, 429, refusal('rate_limited'), { 'retry-after': '7' });
  const error = await createApi(address)
    .GET('/config')
    .catch((error) => error);
  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ code: 'rate_limited', message: 'No.', retryAfterMs: 7000 });
});

test.each([
  [502, '<h1>Bad gateway</h1>'],
  [401, 'Proxy sign-in'],
  [200, '<h1>Welcome to the hotel</h1>'],
])('a %d from something on the way counts as no answer', async (status, page) => {
  respond = (_request, response) => response.writeHead(status, { 'content-type': 'text/html' }).end(page);
  await expect(createApi(address, credentials).DELETE('/account')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('an answer that stalls half-way times out', async () => {
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const stalled = new Promise((resolve) => {
    respond = (_request, response) => response.writeHead(200).write('{"ma', resolve);
  });
  const call = createApi(address).GET('/config');
  await stalled;
  const [timeOut] = timers.mock.calls.find(([, ms]) => ms === TIMEOUT_MS);
  timers.mockRestore();
  timeOut();
  await expect(call).rejects.toMatchObject({ code: 'unreachable' });
});

test('a busy server is asked again, and only one that stays busy is the caller’s error', async () => {
  const busyFor = (tries) => (_request, response) =>
    seen.length <= tries ? json(response, 503, refusal('busy')) : json(response, 200, { userId: 'ada' });
  const signIn = () => answerOf(createApi(address).POST('/auth/login', { body: {} }));
  respond = busyFor(3);
  expect(await signIn()).toEqual({ userId: 'ada' });
  respond = busyFor(Infinity);
  await expect(signIn()).rejects.toMatchObject({ code: 'busy' });
});
