import { databaseLock } from './database-lock';
import { watchedForFreezing } from './frozen-page';
import type { Locks } from './types';

const channel = new BroadcastChannel('burnout');

export const locks: Locks = {
  // Browsers give Web Locks only to HTTPS and loopback origins.
  named: (name) =>
    watchedForFreezing(
      isSecureContext ? async (task) => navigator.locks.request(name, task) : databaseLock(name),
    ),
  announce: (topic) => channel.postMessage(topic),
  listen(topic, listener) {
    const hear = (event: MessageEvent) => event.data === topic && listener();
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
  // A hidden tab's timers wait a second or more, and it may be holding a lock. Messages do not wait.
  pause: () =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => {
        port1.close();
        resolve();
      };
      port2.postMessage(null);
    }),
};
