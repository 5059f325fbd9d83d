import { slotAt, wallClockAt } from '@burnout/core/calendar';
import { isCheckedIn } from '@burnout/core/journal';
import { slotToOpen } from '@burnout/core/reminders';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useJournal } from '../../data/journal';
import { Loading, toast } from '../../ui';

/** Where a shortcut or a browser's reminder leads: the check-in that was due at the instant `at`, or is now. */
export function DueCheckIn({ route }: StaticScreenProps<{ at?: string } | undefined>) {
  const navigation = useNavigation();
  const journal = useJournal();
  const follow = useEffectEvent(() => {
    const slotOf = (instant: Date) => slotAt(wallClockAt(instant), journal);
    const [rang, now] = [new Date(Number(route.params?.at)), new Date()];
    const slot = rang.getTime() > 0 && rang < now ? slotToOpen(slotOf(rang), slotOf(now)) : slotOf(now);
    const isDone = isCheckedIn(journal.days, slot);
    if (isDone) toast(`Your ${slot.kind} check-in is already done`);
    navigation.dispatch(isDone ? StackActions.popTo('Today') : StackActions.replace('CheckIn', slot));
  });
  useEffect(() => follow(), []);
  return <Loading />;
}
