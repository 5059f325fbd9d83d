import { databaseLock } from './database-lock';
import { watchedForFreezing } from './frozen-page';
import type { CrossTab } from './types';

const channel = new BroadcastChannel('burnout');

export const crossTab: CrossTab = {
  // Browsers give Web Locks only to HTTPS and loopback origins.
  lock: (name) =>
    watchedForFreezing(
      isSecureContext ? async (task) => navigator.locks.request(name, task) : databaseLock(name),
    ),
  announce: (topic) => channel.postMessage(topic),
  listen(topic, listener) {
    const hear = (event: MessageEvent) => event.data === topic && listener();
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
