import { BACKFILL_DAYS, isSlotOpen, onDate, type Slot } from '@burnout/core/calendar';
import type { StaticScreenProps } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useNow } from '../../data/clock';
import { storedText, useDrafts } from '../../data/drafts';
import { useJournal } from '../../data/journal';
import { Empty, Loading, Screen } from '../../ui';
import { CheckInForm } from './CheckInForm';

export function CheckIn({ route }: StaticScreenProps<Slot>) {
  const { localDate, kind } = route.params;
  const { loaded } = useDrafts();
  const { days, complete } = useJournal();
  const dayIsIn = complete || days.some((day) => day.localDate <= localDate);
  return loaded && dayIsIn ? <IfOpen key={localDate + kind} slot={{ localDate, kind }} /> : <Loading />;
}

function IfOpen({ slot }: { slot: Slot }) {
  const now = useNow();
  const draft = useDrafts().draftOf(slot);
  const day = onDate(useJournal().days, slot.localDate);
  // Decided once: a form that was open, or has a draft, can be finished whatever the clock says by then.
  const [reach] = useState(() => {
    const rated = day?.[slot.kind] || Object.keys(draft?.ratings ?? {}).length > 0;
    if (rated || isSlotOpen(slot, now)) return 'all';
    // A goal or reflection can be corrected at any age, but an old day cannot get new ratings.
    return draft || storedText(slot.kind, day) ? 'text' : 'none';
  });
  if (reach !== 'none') return <CheckInForm slot={slot} withRatings={reach === 'all'} />;
  return (
    <Screen title="Check-in">
      <Empty
        icon={Clock}
        title="This check-in isn't open"
        text={`You can check in once its time of day has come, and for up to ${BACKFILL_DAYS} days afterwards.`}
      />
    </Screen>
  );
}
