import {
  CHECK_IN_NAMES,
  longDate,
  slotAt,
  timeInWords,
  wallClockAt,
  weekdayName,
  windowOn,
} from '@burnout/core/calendar';
import type { Change } from '@burnout/core/journal';
import { moveChanges, strandedBetween, type Stranded } from '@burnout/core/rota';
import { useState } from 'react';
import { useNow } from '../../data/clock';
import { useJournal, useJournalStore } from '../../data/journal';
import { Dialog, toast, trySaving } from '../../ui';

/**
 * Saves a change to when days start. If that leaves a check-in in a window that has not opened yet, `offer`
 * asks whether to move it. `onSettled` is called once there is nothing left to ask.
 */
export function useScheduleSave(onSettled?: () => void) {
  const store = useJournalStore();
  const [waiting, setWaiting] = useState<Stranded[]>([]);
  const ask = (stranded: Stranded[]) => {
    setWaiting(stranded);
    if (stranded.length === 0) onSettled?.();
  };

  const save = async (changes: Change[], done: string) => {
    const clock = wallClockAt(new Date());
    const was = slotAt(clock, await store.whenComplete());
    if (!(await trySaving(store.save(changes)))) return;
    toast(done);
    const journal = await store.whenComplete();
    ask(strandedBetween(journal.days, slotAt(clock, journal), was));
  };
  const [first, ...rest] = waiting;
  return { save, offer: first && <MoveOffer stranded={first} onAnswer={() => ask(rest)} /> };
}

function MoveOffer({ stranded, onAnswer }: { stranded: Stranded; onAnswer: () => void }) {
  const store = useJournalStore();
  const journal = useJournal();
  const today = useNow().localDate;
  const { from, to, replaces } = stranded;
  const name = CHECK_IN_NAMES[from.kind].toLowerCase();
  const [later, earlier] = [weekdayName(from.localDate), weekdayName(to.localDate)];
  const move = async () => {
    if (!(await trySaving(store.save(moveChanges(journal.days, stranded))))) return;
    toast(`Moved to ${longDate(to.localDate, today)}`);
    onAnswer();
  };
  return (
    <Dialog
      title={`Move your ${name} to ${earlier}?`}
      text={
        `${later}’s ${from.kind} now opens at ${timeInWords(windowOn(from, journal).opens)}. ` +
        'Left there, your check-in is hidden until then, and counts as that one.' +
        (replaces ? ` Moving it replaces the ratings of ${earlier}’s ${from.kind}.` : '')
      }
      action={{
        label: replaces ? `Replace ${earlier}’s` : `Move it to ${earlier}`,
        kind: replaces ? 'final' : 'main',
        onPress: move,
      }}
      cancelLabel={`Leave it on ${later}`}
      onCancel={onAnswer}
    />
  );
}
