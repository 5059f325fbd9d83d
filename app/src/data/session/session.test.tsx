import { act, renderHook, waitFor } from '@testing-library/react-native';
import { keychain, network, serverApi, setClock, storage } from '../../testing';
import { DataProvider } from '../DataProvider';
import { useAccount, useAuth, useSession } from '.';

const inKeychain = () => [...keychain.items.values()].map((item) => item.password);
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

test('the refresh token is in the keychain alone, and changes at each launch', async () => {
  const { unmount } = await startSignedIn();
  const [first] = inKeychain();
  expect(onDisk()).not.toContain(first);
  unmount();
  const { app } = await start();
  await waitFor(() => expect(inKeychain()).toEqual([expect.not.stringContaining(first)]));
  expect(app.current.session).toMatchObject({ status: 'signedIn', expired: false });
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
  const [refreshToken] = inKeychain();
  await start();
  expect(storage.databases.get(`burnout-${person.userId}`).size).toBe(0);
  await waitFor(() => expect(onDisk()).not.toContain('toRevoke'));
  expect((await serverApi().request('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
});

test('a keychain that has lost its token expires the session and keeps the journal', async () => {
  const { person, unmount } = await startSignedIn();
  unmount();
  keychain.reset();
  const { app } = await start();
  await waitFor(() => expect(app.current.session).toMatchObject({ status: 'signedIn', expired: true }));
  expect(storage.databases.get(`burnout-${person.userId}`).has('state')).toBe(true);
});

test('another server is never shown this one’s token, and its address is remembered', async () => {
  const { app, unmount } = await startSignedIn();
  await act(() => app.current.auth.setServerAddress('checkin.example.com'));
  expect(inKeychain()).toEqual([]);
  unmount();
  const relaunched = await start();
  expect(relaunched.app.current.auth.serverAddress).toBe('https://checkin.example.com');
  expect(relaunched.app.current.session).toMatchObject({ expired: true });
});
