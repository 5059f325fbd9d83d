/* global self */
// The service worker's part in reminders. A message holds its kind of ring and its time, and nothing else.

/** Anyone near the screen can read these, so they say nothing about strain or the person. */
const WORDS = {
  due: ['Time to check in', 'Twenty seconds, when you’re ready.'],
  last: ['Reminders are pausing', 'This is the last one until you open the app.'],
  test: ['Reminders work', 'They will look like this.'],
};

async function show({ ring, at }) {
  // Only the newest stays on screen.
  for (const earlier of await self.registration.getNotifications()) earlier.close();
  const [title, body] = WORDS[ring] ?? WORDS.due;
  await self.registration.showNotification(title, { body, icon: '/icon-192.png', data: { ring, at } });
}

async function open({ ring, at }) {
  const address = ring === 'test' ? '/app/today' : `/app/check-in?at=${at}`;
  // A window on any other screen may be in the middle of something.
  const windows = await self.clients.matchAll({ type: 'window' });
  const idle = windows.find(({ url }) => new URL(url).pathname === '/app/today');
  await (idle ? (await idle.focus()).navigate(address) : self.clients.openWindow(address));
}

self.addEventListener('push', (event) => event.waitUntil(show(event.data.json())));

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});
