import { newSubscriber } from '../../../../e2e/support/push-service';
import {
  eventually,
  network,
  press,
  relaunch,
  renderApp,
  saveCheckIn,
  seeText,
  setClock,
  setZone,
} from '../../testing';

test('a check-in on the phone, even one made offline, takes its time from a browser that rings', async () => {
  // The server rings by the real clock, so the phone goes to a zone where that reads about 19:00.
  const now = new Date(jest.getRealSystemTime());
  const hoursEast = ((19 - now.getUTCHours() + 36) % 24) - 12;
  setZone(`Etc/GMT${hoursEast > 0 ? '-' : '+'}${Math.abs(hoursEast)}`);
  setClock(now);
  const account = await renderApp({ settings: { morningReminder: '10:00', eveningReminder: '21:00' } });
  const { address } = newSubscriber(process.env.PHONE_TEST_PUSH_SERVICE);
  await relaunch(() => account.api.put('/account/push', { address, ringTimes: [] }));
  const expectNextRingAt = (hour) =>
    eventually(async () => {
      const { ringTimes } = await account.api.post('/sync', {});
      expect(new Date(ringTimes[0]).getHours()).toBe(hour);
    });
  await expectNextRingAt(21);

  await relaunch(() => network.setOnline(false));
  await press(/Evening check-in.*Due now/);
  await saveCheckIn({ day: 3 });
  await seeText(/^Checked in/);
  await relaunch(() => network.setOnline(true));
  await expectNextRingAt(10);
});
