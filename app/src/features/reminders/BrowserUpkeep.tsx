import { slotAt, wallClockAt } from '@burnout/core/calendar';
import { reminderId, remindersStillOpen } from '@burnout/core/reminders';
import { useEffect, useEffectEvent } from 'react';
import { useBrowserRinging, useRingingWanted } from '../../data/browser-ringing';
import { useJournal } from '../../data/journal';
import { useSession } from '../../data/session';
import { webPush } from '../../platform/web-push';

/** Renews a subscription that has lapsed, and takes away a reminder whose check-in is done. */
export function BrowserUpkeep() {
  const session = useSession();
  const hasSession = session.status === 'signedIn' && !session.expired;
  return useRingingWanted().value && hasSession ? <Upkeep /> : null;
}

function Upkeep() {
  const { lapsed, turnOn } = useBrowserRinging();
  // After a failure the Reminders screen shows it as off, and the next visit tries again.
  const renew = useEffectEvent(() => void turnOn().catch(() => undefined));
  useEffect(() => {
    if (lapsed) renew();
  }, [lapsed]);

  const journal = useJournal();
  useEffect(() => {
    const standing = remindersStillOpen(journal, wallClockAt(new Date()));
    const stands = (at: number) => standing.includes(reminderId(slotAt(wallClockAt(new Date(at)), journal)));
    webPush?.clearShown(stands).catch(() => undefined);
  }, [journal]);
  return null;
}
