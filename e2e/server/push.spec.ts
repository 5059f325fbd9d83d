import { decrypt } from 'http_ece';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, type Account } from '../support';
import { newSubscriber, type PushService } from '../support/push-service';

const HOUR = 3_600_000;
const inMs = (...waits: number[]) => waits.map((wait) => Date.now() + wait);
const sync = (account: Account, ringTimes?: number[]) => account.api.post('/sync', { ringTimes });

async function subscribe(service: PushService, account: Account, ringTimes: number[]) {
  const { channel, address, ...keys } = newSubscriber(service.url);
  await account.api.put('/account/push', { address, ringTimes });
  const messages = () =>
    service.to(channel).map(({ body }) => JSON.parse(decrypt(body, { version: 'aes128gcm', ...keys })));
  return { channel, address, messages };
}

test('each time rings once from two servers, the last says so, and an outage leaves no pile', async ({
  startStack,
  pushService,
}) => {
  const stack = await startStack(pushService.env);
  const second = await stack.addServer();
  const [ada, ben] = [await stack.api.registerWithoutPassword(), await stack.api.registerWithoutPassword()];
  const keyOf = async (url) => (await ada.api.at(url).get('/account/push')).publicKey;
  expect(await keyOf(second.url)).toBe(await keyOf(stack.url));

  const [soon, later] = inMs(3000, HOUR);
  const [adas, bens] = [
    await subscribe(pushService, ada, [soon, later]),
    await subscribe(pushService, ben, [soon]),
  ];
  await expect.poll(adas.messages).toEqual([{ ring: 'due', at: soon }]);
  await expect.poll(bens.messages).toEqual([{ ring: 'last', at: soon }]);
  expect(Number(pushService.to(adas.channel)[0].headers.ttl)).toBeLessThanOrEqual(30 * 60);
  expect((await sync(ada)).ringTimes).toEqual([later]);

  const missed = inMs(6000, 6100, 6200);
  await sync(ada, [...missed, later]);
  await Promise.all([stack.server.kill(), second.kill()]);
  await sleep(missed[2] - Date.now());
  await Promise.all([stack.server.start(), second.start()]);
  await expect.poll(() => adas.messages().length).toBe(2);

  // A time that is an hour old is dropped.
  await stack.sql(
    "UPDATE push_subscriptions SET next_at = now() - interval '1 hour' WHERE next_at IS NOT NULL",
  );
  await expect.poll(() => stack.sql('SELECT 1 FROM push_subscriptions WHERE next_at < now()')).toEqual([]);
  await ada.api.post('/account/push/test');
  expect(adas.messages()).toEqual([
    { ring: 'due', at: soon },
    { ring: 'due', at: missed[2] },
    { ring: 'test', at: expect.any(Number) },
  ]);
});

test('a push service is obeyed, and a subscription ends with its session, account or a restore', async ({
  startStack,
  pushService,
}) => {
  const stack = await startStack(pushService.env);
  const person = await stack.api.registerWithoutPassword();
  const stored = () => stack.sql('SELECT * FROM push_subscriptions');

  await test.step('times are not kept for someone with no subscription', async () => {
    expect(await sync(person, inMs(HOUR))).not.toHaveProperty('ringTimes');
    expect(await stored()).toEqual([]);
  });

  await test.step('404 and 410 end it, 429 puts the ring off, and a redirect is not followed', async () => {
    const channels = [];
    for (const status of [404, 410, 429, 307]) {
      const { channel } = await subscribe(pushService, await stack.api.newSession(person), []);
      const headers = { 'retry-after': '120', location: `${pushService.url}/elsewhere` };
      pushService.answers.set(channel, { status, headers });
      channels.push(channel);
    }
    await sync(person, inMs(2000, HOUR));
    const waiting = () =>
      stack.sql("SELECT retry_at > now() + interval '1 minute' AS waits FROM push_subscriptions ORDER BY 1");
    await expect.poll(waiting).toEqual([{ waits: true }, { waits: null }]);
    await stack.sql('UPDATE push_subscriptions SET retry_at = now()');
    await expect.poll(() => channels.map((channel) => pushService.to(channel).length)).toEqual([1, 1, 2, 1]);
    expect(pushService.pushes).toHaveLength(5);
    expect(stack.server.log.join()).not.toContain(channels[3]);
  });

  await test.step('signing out', async () => {
    await person.api.post('/auth/logout-all');
    expect(await stored()).toEqual([]);
  });

  await test.step('a browser that signs in again has one subscription, which a dump does not show', async () => {
    const { address } = await subscribe(pushService, await stack.api.newSession(person), inMs(HOUR));
    await (await stack.api.newSession(person)).api.put('/account/push', { address, ringTimes: inMs(HOUR) });
    expect((await stored()).map((row) => row.address.includes('http'))).toEqual([false]);
  });

  await test.step('a restore', async () => {
    await stack.server.command('after-restore');
    expect(await stored()).toEqual([]);
  });

  await test.step('deletion', async () => {
    const again = await stack.api.newSession(person);
    await subscribe(pushService, again, inMs(HOUR));
    await again.api.delete('/account');
    expect(await stored()).toEqual([]);
  });
});

test('by default a server refuses an address on its own machine, and bad input names its field', async ({
  startStack,
  pushService,
}) => {
  const { api } = await (await startStack({ BURNOUT_PUSH_SERVICES: '' })).api.registerWithoutPassword();
  const { address } = newSubscriber(pushService.url);
  const refusalOf = async (body) => {
    const { status, body: answer } = await api.request('PUT', '/account/push', {
      address,
      ringTimes: [],
      ...body,
    });
    return [status, answer.error.field];
  };
  expect(await refusalOf({})).toEqual([400, 'address.endpoint']);
  expect(await refusalOf({ address: { ...address, keys: { p256dh: 'AA', auth: 'AA' } } })).toEqual([
    400,
    'address.keys',
  ]);
  expect(await refusalOf({ ringTimes: inMs(...Array(65).keys()) })).toEqual([400, 'ringTimes']);
  expect((await api.request('POST', '/account/push/test')).status).toBe(404);
  expect(pushService.pushes).toEqual([]);
});
