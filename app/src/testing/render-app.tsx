import { setLocale } from '@burnout/core/calendar';
import { journalIdOf } from '@burnout/core/keys';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { Api, type Account, type Rows } from '../../../e2e/support/api';
import { name } from '../../app.json';
import { SessionStore } from '../data/session/session-store';
import { Tokens } from '../data/session/tokens';
import { seeHeading } from './actions';
import { SERVER } from './fakes/network';

const registered = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
// The entry point has taken the locale of whatever machine runs the tests.
setLocale('en-GB');
const components = Object.fromEntries(registered.mock.calls);

/** Starts the app from its real entry point, with whatever the phone's storage holds. */
export async function launch(component = name) {
  const Root = components[component]();
  render(<Root />);
  await act(async () => {});
}

/** Ends the app and starts it again. `meanwhile` runs while it is shut. */
export async function relaunch(meanwhile?: () => unknown) {
  screen.unmount();
  await meanwhile?.();
  await launch();
}

/** A client of the real server that is not signed in. */
export const serverApi = () => new Api(SERVER);

/** Changes the account's settings as another device would. */
export async function pushSettings(account: Account, part) {
  const [settings] = await account.api.rows('settings');
  await account.api.push({ settings: [{ ...settings, ...part }] });
}

interface Options {
  /** Entries that the account already has on the server. */
  rows?: Rows;
  settings?: object;
  /** False for a new account, which opens on onboarding. */
  onboarded?: boolean;
}

/**
 * The real app on a phone that is signed in to a new account on the real server. The clock starts at
 * 09:00 UTC on Wednesday 4 March 2026.
 */
export async function renderApp({ rows, settings, onboarded = true }: Options = {}): Promise<Account> {
  const account = await serverApi().registerWithoutPassword({ onboarded });
  if (rows) await account.api.push(rows);
  if (settings) await pushSettings(account, settings);
  // As a sign-in ends, without the second that Argon2id takes.
  const { email, journalKey } = account;
  await new Tokens(new SessionStore()).signIn(
    email,
    async () => account,
    async () => ({ journalKey, journalId: journalIdOf(journalKey) }),
  );
  await launch();
  await seeHeading(onboarded ? 'Today' : 'Set your reminders');
  return account;
}
