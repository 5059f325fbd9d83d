import { Keyring, newJournal, passwordKeysOf, recordCipher } from '@burnout/core/keys';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';
import { useKeys } from '.';
import { newEmail, PASSWORD } from '../../../../e2e/support/api';
import { argon2id } from '../../platform/argon2';
import { serverApi, storage } from '../../testing';
import { DataProvider } from '../DataProvider';
import { useAuth, useSession } from '../session';

const OTHER_PASSWORD = 'lantern moss orbit pickle';
const reflection = (localDate, text) => ({ reflections: [{ localDate, text }] });
const textsOf = async (api) => (await api.rows('reflections')).map(({ text }) => text);
const onDisk = () => [...storage.databases.values()].flatMap((database) => [...database.values()]).join();

/** The data layer with no screens. `withKeys` is there while someone is signed in. */
async function start() {
  const seen = { withKeys: undefined };
  function Keys() {
    seen.withKeys = useKeys();
    return null;
  }
  const IfSignedIn = () => useSession().status === 'signedIn' && <Keys />;
  const wrapper = ({ children }) => (
    <DataProvider>
      {children}
      <IfSignedIn />
    </DataProvider>
  );
  const { result } = renderHook(() => ({ session: useSession(), auth: useAuth() }), { wrapper });
  await waitFor(() => expect(result.current.session.status).not.toBe('loading'));
  return {
    session: () => result.current.session,
    auth: (name, ...args) => act(() => result.current.auth[name](...args)),
    keys: (name, ...args) => act(() => seen.withKeys((keys) => keys[name](...args))),
  };
}

/** Gives the account a further journal, which this password opens. */
async function addJournal(person, password) {
  const { passwordKey } = await passwordKeysOf(person.email, password, argon2id);
  const { journalKey, keys } = newJournal(passwordKey, randomBytes);
  await person.api.post('/account/keys', { keys });
  return { journalKey, api: person.api.withToken(person.accessToken, journalKey) };
}

/** As a new recovery key does, this stores the journal's wrappings again, after all the others. */
async function storeAgain({ api, journalKey }) {
  const ring = new Keyring((await api.get('/account/keys')).keys, randomBytes);
  await api.post('/account/keys', ring.setRecovery(journalKey, { key: randomBytes(16), saved: true }));
}

/** Changes the server's answers to one path. */
function answering(path, change) {
  const send = globalThis.fetch;
  return jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const response = await send(url, init);
    if (new URL(url).pathname !== path || !response.ok || response.status === 204) return response;
    const body = JSON.stringify(change(await response.json()));
    return new Response(body, { headers: { 'content-type': 'application/json' } });
  });
}
afterEach(() => jest.restoreAllMocks());

test('changing back to the password of a locked journal keeps every device on one journal', async () => {
  const person = await serverApi().register();
  await (await addJournal(person, OTHER_PASSWORD)).api.push(reflection('2026-03-01', 'Locked'));
  await storeAgain(person);
  const app = await start();
  await app.auth('signIn', person.email, person.password);
  await app.auth('changePassword', person.password, OTHER_PASSWORD);
  const next = await serverApi().signIn({ ...person, password: OTHER_PASSWORD });
  expect([...next.journalKey]).toEqual([...person.journalKey]);
  await app.keys('merge');
  expect(await textsOf(next.api)).toEqual(['Locked']);
});

test('a journal that a sign-in made and never used does not displace the one in use', async () => {
  const person = await serverApi().register();
  await addJournal(person, person.password);
  await storeAgain(person);
  const app = await start();
  await app.auth('signIn', person.email, person.password);
  expect([...app.session().journalKey]).toEqual([...person.journalKey]);
});

test('a merge that meets a damaged record ends, brings the rest and erases nothing', async () => {
  const person = await serverApi().register();
  const locked = await addJournal(person, OTHER_PASSWORD);
  await locked.api.push(reflection('2026-03-01', 'Sound'));
  const { journalId, seal } = recordCipher(locked.journalKey, randomBytes);
  const records = [{ key: 'day/2026-03-02', base: null, sealed: seal('another/name', '{}') }];
  await person.api.post('/sync', { journal: journalId, cursor: null, records });
  const app = await start();
  await app.auth('signIn', person.email, person.password);
  await app.keys('unlock', { by: 'earlierPassword', typed: OTHER_PASSWORD });
  await app.keys('merge');
  expect((await app.keys('status')).lockedJournals).toMatchObject([{ id: journalId, damaged: true }]);
  expect([app.session().merging, await textsOf(person.api)]).toEqual([false, ['Sound']]);
});

test('a server cannot pass one person off as the one whose key the device holds', async () => {
  const [first, second] = [await serverApi().register(), await serverApi().register()];
  const app = await start();
  await app.auth('signIn', first.email, first.password);
  const before = await second.api.get('/account/keys');
  answering('/auth/login', (tokens) => ({ ...tokens, userId: first.userId }));
  await expect(async () => app.auth('signIn', second.email, second.password)).rejects.toThrow(
    'another account',
  );
  expect(await second.api.get('/account/keys')).toEqual(before);
});

describe('a server that claims to hold entries from 0.1.0', () => {
  const row = { localDate: '2026-03-01', text: 'Planted', updatedAt: '2026-03-01T20:00:00Z' };
  /** Returns the paths that are asked for. */
  function claiming(change = {}) {
    const [send, paths] = [globalThis.fetch, []];
    const changes = {
      '/account/keys': { readableRows: true, ...change },
      '/account/readable-rows': { rows: [{ table: 'reflections', row }] },
    };
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
      const [path, response] = [new URL(url).pathname, await send(url, init)];
      paths.push(path);
      if (!changes[path] || response.status !== 200) return response;
      return Response.json({ ...(await response.json()), ...changes[path] });
    });
    return paths;
  }

  test.each(['register', 'signIn'])('is not asked for them after %s', async (how) => {
    const email = how === 'signIn' ? (await serverApi().register()).email : newEmail();
    const paths = claiming();
    await (await start()).auth(how, email, PASSWORD);
    await waitFor(() => expect(onDisk()).toContain('"pulledOnce":true'));
    expect(paths).not.toContain('/account/readable-rows');
  });

  test('cannot start a journal with them by withholding the keys', async () => {
    const { email, password } = await serverApi().register();
    const paths = claiming({ keys: [], journals: [] });
    const app = await start();
    await expect(async () => app.auth('signIn', email, password)).rejects.toMatchObject({
      code: 'earlier_entries',
    });
    expect(paths).not.toContain('/account/readable-rows');
  });

  test('cannot add them to the journal that a device holds, even after a reset', async () => {
    const { email, password } = await serverApi().register();
    const app = await start();
    await app.auth('signIn', email, password);
    const paths = claiming({ keys: [], journals: [] });
    await expect(async () => app.auth('signIn', email, password, { by: 'reset' })).rejects.toMatchObject({
      code: 'earlier_entries',
    });
    expect(paths).not.toContain('/account/readable-rows');
  });
});

test('an upgrade that has already gone through does not send the old password again', async () => {
  const person = await serverApi().register();
  const app = await start();
  const sent = jest.spyOn(globalThis, 'fetch');
  await app.auth('upgrade', person.email, OTHER_PASSWORD, person.password);
  expect(app.session()).toMatchObject({ userId: person.userId, access: 'open' });
  expect(JSON.stringify(sent.mock.calls)).not.toContain(OTHER_PASSWORD);
});

test('a password that already guards a journal is not sent as an old one', async () => {
  const person = await serverApi().register();
  const app = await start();
  const sent = jest.spyOn(globalThis, 'fetch');
  await expect(async () =>
    app.auth('upgrade', person.email, person.password, OTHER_PASSWORD),
  ).rejects.toThrow('needs no replacing');
  expect(JSON.stringify(sent.mock.calls)).not.toContain(person.password);
});

describe('the password from 0.1.0, which the host may have recorded,', () => {
  const REFUSAL = 'The server saw this password';

  /** Upgrades an account, and returns this device and the account. */
  async function upgraded() {
    const email = newEmail();
    await serverApi().post('/auth/register', { email, password: PASSWORD });
    const app = await start();
    await app.auth('upgrade', email, PASSWORD, OTHER_PASSWORD);
    return { app, person: await serverApi().signIn({ email, password: OTHER_PASSWORD }) };
  }

  test('cannot be chosen again, on any device and after any change', async () => {
    const { app, person } = await upgraded();
    const third = 'tea on the back step';
    await app.auth('changePassword', OTHER_PASSWORD, third);
    await app.auth('signOut');
    await app.auth('signIn', person.email, third);
    await expect(async () => app.auth('changePassword', third, PASSWORD)).rejects.toThrow(REFUSAL);
    await expect(async () => app.auth('resetPassword', person.email, 'token', PASSWORD)).rejects.toThrow(
      REFUSAL,
    );
  });

  test('opens no journal that the host has made with it', async () => {
    const { app, person } = await upgraded();
    await addJournal(person, PASSWORD);
    const before = await person.api.get('/account/keys');
    const unlock = { by: 'earlierPassword', typed: PASSWORD };
    await expect(async () => app.keys('unlock', unlock)).rejects.toThrow(REFUSAL);

    const { signInSecret } = await passwordKeysOf(person.email, PASSWORD, argon2id);
    await person.api.post('/auth/password', {
      currentPassword: person.signInSecret,
      newPassword: signInSecret,
    });
    await expect(async () => app.auth('signIn', person.email, PASSWORD)).rejects.toThrow(REFUSAL);
    expect((await person.api.get('/account/keys')).keys).toEqual(before.keys);
  });
});
