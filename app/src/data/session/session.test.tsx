import { act, renderHook, waitFor } from '@testing-library/react-native';
import { keychain, network, serverApi, setClock, storage } from '../../testing';
import { DataProvider } from '../DataProvider';
import { useAccount, useAuth, useSession } from '.';

const inKeychain = () => [...keychain.items.values()].map((item) => item.password);
const refreshToken = () => keychain.items.get('burnout.refresh-token')?.password;
const onDisk = () => [...storage.databases.values()].flatMap((database) => [...database.values()]).join();

/** The data layer with no screens. `account` is the cached query, while someone is signed in. */
async function start() {
  const seen = { account: undefined };
  function Account() {
    seen.account = { ...useAccount() };
    return null;
  }
  const IfSignedIn = () => useSession().status === 'signedIn' && <Account />;
  const wrapper = ({ children }) => (
    <DataProvider>
      {children}
      <IfSignedIn />
    </DataProvider>
  );
  const { result, unmount } = renderHook(() => ({ session: useSession(), auth: useAuth() }), { wrapper });
  await waitFor(() => expect(result.current.session.status).not.toBe('loading'));
  return { app: result, seen, unmount };
}

async function startSignedIn() {
  const person = await serverApi().register();
  const started = await start();
  await act(() => started.app.current.auth.signIn(person.email, person.password));
  await waitFor(() => expect(started.seen.account?.data?.email).toBe(person.email));
  return { ...started, person };
}

test('a new install drops the token that an earlier one left in the keychain', async () => {
  keychain.items.set('burnout.refresh-token', { username: 'session', password: 'left behind' });
  const { app } = await start();
  expect(app.current.session.status).toBe('signedOut');
  expect(inKeychain()).toEqual([]);
});

test('the journal key and the refresh token are in the keychain alone, and the token changes at each launch', async () => {
  const { app: before, unmount } = await startSignedIn();
  const first = refreshToken();
  const key = before.current.session.journalKey;
  expect(inKeychain().join()).toContain(key.join());
  expect(onDisk()).not.toContain(key.join());
  expect(onDisk()).not.toContain(first);
  unmount();
  const { app } = await start();
  await waitFor(() => expect(refreshToken()).not.toBe(first));
  expect(app.current.session).toMatchObject({ status: 'signedIn', expired: false, journalKey: key });
});

test('server answers outlive failed refetches and months away', async () => {
  const { person, unmount } = await startSignedIn();
  await waitFor(() => expect(onDisk()).toContain('"role"'));
  unmount();
  network.setOnline(false);
  for (const [before, day] of ['2026-06-04', '2026-09-04'].entries()) {
    setClock(day);
    const { seen, unmount } = await start();
    await waitFor(() => expect(seen.account.error?.code).toBe('unreachable'));
    expect(seen.account.data.email).toBe(person.email);
    await waitFor(() => expect(onDisk()).toMatch(new RegExp(`"errorUpdateCount":[${before + 1}-9]`)));
    unmount();
  }
});

test('signing out offline leaves no token and nothing of the person', async () => {
  const { app, person } = await startSignedIn();
  await waitFor(() => expect(onDisk()).toContain('"role"'));
  await act(async () => network.setOnline(false));
  await act(() => app.current.auth.signOut());
  await waitFor(() => expect(inKeychain()).toEqual([]));
  expect(onDisk()).not.toContain(person.email);
  expect(storage.databases.get(`burnout-${person.userId}`).size).toBe(0);
});

test('a sign-out that was cut short is finished at the next launch', async () => {
  const { person, unmount } = await startSignedIn();
  unmount();
  const record = { version: 1, user: null, toWipe: person.userId, toRevoke: true };
  storage.databases.get('burnout').set('session', JSON.stringify(record));
  const left = { refreshToken: refreshToken() };
  await start();
  expect(storage.databases.get(`burnout-${person.userId}`).size).toBe(0);
  await waitFor(() => expect(onDisk()).toContain('"toRevoke":false'));
  expect((await serverApi().request('POST', '/auth/refresh', left)).status).toBe(401);
  expect(inKeychain()).toEqual([]);
});

test('a keychain that has lost its token expires the session and keeps the journal', async () => {
  const { person, unmount } = await startSignedIn();
  unmount();
  keychain.reset();
  const { app } = await start();
  await waitFor(() => expect(app.current.session).toMatchObject({ status: 'signedIn', expired: true }));
  expect(storage.databases.get(`burnout-${person.userId}`).has('state')).toBe(true);
});

test('a keychain that has lost only the journal key asks for a sign-in, which brings it back', async () => {
  const { person, unmount } = await startSignedIn();
  unmount();
  keychain.items.delete('burnout.journal-key');
  const { app } = await start();
  expect(app.current.session).toMatchObject({ expired: true, journalKey: null });
  await act(() => app.current.auth.signIn(person.email, person.password));
  expect(app.current.session).toMatchObject({ expired: false, journalKey: expect.any(Uint8Array) });
});

test('a kill between storing the key and the session leaves no key behind', async () => {
  const { unmount } = await startSignedIn();
  unmount();
  storage.databases.get('burnout').set('session', JSON.stringify({ version: 2, user: null }));
  await start();
  expect(keychain.items.has('burnout.journal-key')).toBe(false);
});

test('a session from 0.1.0 opens offline, with its upgrade due', async () => {
  const user = { userId: 'ada', email: 'ada@example.com', expired: false, stay: 'first' };
  storage.databases.set('burnout', new Map([['session', JSON.stringify({ version: 1, user })]]));
  network.setOnline(false);
  const { app } = await start();
  expect(app.current.session).toMatchObject({ userId: 'ada', access: 'upgradeDue', journalKey: null });
});

test('what 0.1.0 kept for an earlier person goes once their account is deleted, and not before', async () => {
  const [gone, kept] = [await serverApi().register(), await serverApi().register()];
  await gone.api.delete('/account');
  storage.databases.set('burnout', new Map([['session', JSON.stringify({ version: 1, user: null })]]));
  storage.databases.set(`burnout-${gone.userId}`, new Map([['value/drafts', 'Of a deleted account']]));
  storage.databases.set(`burnout-${kept.userId}`, new Map([['value/drafts', 'Still wanted']]));
  await start();
  await waitFor(() => expect(onDisk()).not.toContain('Of a deleted account'));
  expect(onDisk()).toContain('Still wanted');
});

test('another server is never shown this one’s token, and its address is remembered', async () => {
  const { app, unmount } = await startSignedIn();
  await act(() => app.current.auth.setServerAddress('checkin.example.com'));
  expect(refreshToken()).toBeUndefined();
  unmount();
  const relaunched = await start();
  expect(relaunched.app.current.auth.serverAddress).toBe('https://checkin.example.com');
  expect(relaunched.app.current.session).toMatchObject({ expired: true });
});

test('a colleague’s wrong guesses do not keep out a phone whose session has ended', async () => {
  const { app, person } = await startSignedIn();
  await person.api.post('/auth/logout-all');
  const guess = { email: person.email, password: 'a wrong guess' };
  while ((await serverApi().request('POST', '/auth/login', guess, network.address)).status === 401);
  const ended = refreshToken();
  await act(() => app.current.auth.signIn(person.email, person.password));
  expect(refreshToken()).not.toBe(ended);
});
