import type { RingTimesSender } from '@burnout/core/reminders';
import type { Replica } from '@burnout/core/store';
import type { SyncServer } from '@burnout/core/sync';
import { answerOf, type Api } from '../api/client';

/** `POST /sync`. Once an answer shows that a browser rings reminders, requests also carry their times. */
export function syncRequestTo(api: Api, replica: Replica, syncSoon: () => void): SyncServer['sync'] {
  let sender: RingTimesSender | undefined;
  return async (body) => {
    const ringTimes = sender?.toSend();
    const answer = await answerOf(api.POST('/sync', { body: { ...body, ringTimes } }));
    if (answer.ringTimes && !sender) {
      // If the code cannot be fetched, the next answer tries again.
      const code = await import('@burnout/core/reminders').catch(() => undefined);
      sender ??= code && new code.RingTimesSender(replica, syncSoon);
    }
    sender?.onAnswer(ringTimes, answer);
    return answer;
  };
}

export function readableRowsFrom(api: Api): SyncServer['readableRows'] {
  return (after) => answerOf(api.GET('/account/readable-rows', { params: { query: { after } } }));
}
