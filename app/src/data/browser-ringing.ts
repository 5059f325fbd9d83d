import { ringTimesOf } from '@burnout/core/reminders';
import { useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import { webPush, type PushAccess } from '../platform/web-push';
import { answerOf, ApiError } from './api';
import { useUserData } from './context';
import { useDeviceValue } from './journal';
import { systemAnswer } from './phone/foreground';

/** Why this browser cannot ring. `serverOff` is the operator's choice. */
export type Obstacle = Exclude<PushAccess, 'default' | 'granted'> | 'serverOff';

const WANTED = v.literal(true);
const browser = systemAnswer(
  async () => webPush && { access: webPush.access(), endpoint: await webPush.endpoint() },
  { access: 'absent', endpoint: null },
);

/** Whether the person turned reminders on in this browser. It goes with the journal at sign-out. */
export const useRingingWanted = () => useDeviceValue('browser-reminders', WANTED);

const noPushService = () =>
  new ApiError(
    'unavailable',
    'This browser couldn’t reach its push service. Its settings may have that off.',
  );

/** Reminders by Web Push. On a phone it asks nothing, and is never on. */
export function useBrowserRinging() {
  const { api, replica, loop } = useUserData();
  const wanted = useRingingWanted();
  const here = browser.useAnswer();
  const access = here?.access ?? webPush?.access();
  const blocked = access === 'default' || access === 'granted' ? undefined : access;
  const ask = () => answerOf(api.GET('/account/push'));
  const server = useQuery({ queryKey: ['push'], queryFn: ask, enabled: !!webPush && !blocked });
  const refresh = () => Promise.all([browser.askAgain(), server.refetch()]);
  const obstacle: Obstacle | undefined =
    blocked ?? (server.data?.publicKey === null ? 'serverOff' : undefined);
  const on = access === 'granted' && !!here?.endpoint && here.endpoint === server.data?.endpoint;

  async function subscribe(): Promise<boolean> {
    const { publicKey } = await ask();
    if (!webPush || !publicKey || webPush.access() !== 'granted') return false;
    const address = await webPush.subscribe(publicKey).catch(() => Promise.reject(noPushService()));
    await api.PUT('/account/push', { body: { address, ringTimes: ringTimesOf(replica) } });
    await wanted.set(true);
    // The next sync answer shows that a browser rings, which makes this device keep the times current.
    loop.wake();
    return true;
  }

  return {
    on,
    obstacle,
    /** It was turned on, and has since been lost: by the browser, or with the session. */
    lapsed:
      !!wanted.value && !on && here?.access === 'granted' && server.isFetchedAfterMount && server.isSuccess,
    /** Resolves to whether it is now on. Call it within a tap, unless permission has been given. */
    async turnOn(): Promise<boolean> {
      if (access !== 'granted') await webPush?.requestPermission();
      return subscribe().finally(refresh);
    },
    async turnOff(): Promise<void> {
      await wanted.set(null);
      // Either is enough to silence it, and the server forgets an address that the browser has given up.
      await Promise.allSettled([webPush?.unsubscribe(), api.DELETE('/account/push')]);
      await refresh();
    },
    sendTest: () => api.POST('/account/push/test').finally(refresh),
  };
}
