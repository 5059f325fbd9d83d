import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  eventually,
  launch,
  network,
  openScreen,
  press,
  relaunch,
  renderApp,
  seeText,
  system,
} from '../../testing';

const OFFER = 'Allow nearby devices';
const offerGone = () => eventually(() => expect(screen.queryByText(OFFER)).toBeNull());

beforeEach(() => (system.apiLevel = 37));

test('a server that can be reached needs no permission, and none is asked for', async () => {
  await renderApp();
  await openScreen('SyncStatus');
  await press('Sync now');
  await offerGone();
  expect(system.permissions.size).toBe(0);
});

if (Platform.OS === 'android') {
  test('Welcome offers the permission for a server at home, and leads to Settings once it is refused', async () => {
    network.serverIsLocal = true;
    system.permissionAnswer = 'never_ask_again';
    await launch();
    await press(OFFER);
    expect(Linking.openSettings).toHaveBeenCalled();
    await seeText(OFFER);
  });

  test('a phone that loses its server at home to an Android update syncs again once allowed', async () => {
    await renderApp();
    await relaunch(() => (network.serverIsLocal = true));
    await openScreen('SyncStatus');
    await press(OFFER);
    await offerGone();
    await seeText(/^Everything is saved/);
  });
}
