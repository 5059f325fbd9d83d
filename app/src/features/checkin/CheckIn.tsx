import { BACKFILL_DAYS, isSameSlot, openSlots, type Slot } from '@burnout/core/calendar';
import type { StaticScreenProps } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useNow } from '../../data/clock';
import { useDrafts } from '../../data/drafts';
import { Empty, Loading, Screen } from '../../ui';
import { CheckInForm } from './CheckInForm';

export function CheckIn({ route }: StaticScreenProps<Slot>) {
  const { localDate, kind } = route.params;
  const { loaded } = useDrafts();
  return loaded ? <IfOpen key={localDate + kind} slot={{ localDate, kind }} /> : <Loading />;
}

function IfOpen({ slot }: { slot: Slot }) {
  const now = useNow();
  const drafts = useDrafts();
  // Decided once: a form that was open, or has a draft, can be finished whatever the clock says by then.
  const [open] = useState(
    () => !!drafts.draftOf(slot) || openSlots(now).some((other) => isSameSlot(other, slot)),
  );
  if (open) return <CheckInForm slot={slot} />;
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
