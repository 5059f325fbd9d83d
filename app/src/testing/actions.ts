import { instantOf, minutesOf } from '@burnout/core/calendar';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { navigation } from '../shell/navigation';
import { system } from './fakes/system';

/** Lets promises and the renders that they cause finish. */
const settle = (action) => act(async () => void (await action()));

export const seeHeading = (name) => screen.findByRole('heading', { name });
export const seeText = (text) => screen.findByText(text);

/** Retries an assertion, such as one on the server's rows, until it holds. */
export const eventually = (assertion) => waitFor(assertion, { interval: 100 });

const wordsIn = (node) => (typeof node === 'string' ? [node] : node.children.flatMap(wordsIn));

/** Finds a control by the whole of what a screen reader would say. */
export function seeControl(name, role = 'button') {
  const fits = (text) => (typeof name === 'string' ? text === name : name.test(text));
  const nameOf = (node) =>
    node.props.accessibilityLabel ?? node.props['aria-label'] ?? wordsIn(node).join(' ');
  return eventually(() => {
    const controls = screen.queryAllByRole(role);
    // The last is the one on top, such as a dialog's.
    const found = controls.findLast((node) => fits(nameOf(node)));
    if (!found) throw new Error(`No ${role} ${name} among: ${controls.map(nameOf).join(' | ')}`);
    return found;
  });
}

export async function press(name, role = 'button') {
  const target = await seeControl(name, role);
  await settle(() => fireEvent.press(target));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await settle(() => fireEvent.changeText(field, text));
}

/** Goes straight to a screen, as a row or link would. */
export const openScreen = (name, params?) => settle(() => navigation.navigate(name, params));

/** Rates and saves the check-in form that is open, as in `{ energy: 4, mood: 3 }`. */
export async function saveCheckIn(ratings) {
  for (const [key, rating] of Object.entries(ratings)) {
    const stop = await screen.findByTestId(`${key}-${rating}`);
    await settle(() => fireEvent.press(stop));
  }
  await press('Save');
  await seeHeading('Today');
}

/** Opens a time row and chooses `HH:mm` in the platform's own picker. */
export async function pickTime(row, time) {
  system.pickedTime = instantOf({ date: '2024-01-10', minutes: minutesOf(time) });
  await press(row);
  if (Platform.OS === 'android') return;
  const nativeEvent = { timestamp: system.pickedTime.getTime(), utcOffset: 0 };
  await settle(() => screen.getByTestId('time-wheel').props.onChange({ nativeEvent }));
  await press('Set time');
}

export const setClock = (instant) => jest.setSystemTime(new Date(instant));
export const setZone = (zone) => globalThis.setProcessZone(zone);
export const pressAndroidBack = () => settle(system.pressBack);
export const leaveApp = () => settle(() => system.setAppState('background'));
export const returnToApp = () => settle(() => system.setAppState('active'));

/** Leaves the app, does something elsewhere on the phone, and comes back. */
export async function whileAway(action?: () => unknown) {
  await leaveApp();
  await settle(() => action?.());
  await returnToApp();
}
