import type { RingTimesCourier } from '@burnout/core/reminders';
import type { Replica } from '@burnout/core/store';
import type { SyncServer } from '@burnout/core/sync';
import { answerOf, type Api } from '../api/client';

/** `POST /sync`. Once an answer shows that a browser rings reminders, requests also carry their times. */
export function syncRequestTo(api: Api, replica: Replica, syncSoon: () => void): SyncServer['sync'] {
  let courier: RingTimesCourier | undefined;
  return async (body) => {
    const ringTimes = courier?.toSend();
    const answer = await answerOf(api.POST('/sync', { body: { ...body, ringTimes } }));
    if (answer.ringTimes && !courier) {
      // If the code cannot be fetched, the next answer tries again.
      const code = await import('@burnout/core/reminders').catch(() => undefined);
      courier ??= code && new code.RingTimesCourier(replica, syncSoon);
    }
    courier?.heard(ringTimes, answer);
    return answer;
  };
}
