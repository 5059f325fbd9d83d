import { onDate } from '@burnout/core/calendar';
import { dateForGoal, goalChanges } from '@burnout/core/journal';
import { useState, type ReactNode } from 'react';
import { useNearDayName, useNow } from '../../data/clock';
import { useFromJournal, useJournalStore } from '../../data/journal';
import { Dialog, toast, trySaving } from '../../ui';

export interface GoalChoice {
  /** The day that the goal is for: `Today`, or in the evening `Tomorrow`. */
  day: string;
  isGoal(text: string): boolean;
  /** Makes the text that day's goal, or takes it back if it already is. */
  toggle(text: string): void;
  /** Asks before a goal is replaced. The screen renders it. */
  question: ReactNode;
}

export function useGoalChoice(): GoalChoice {
  const store = useJournalStore();
  const localDate = dateForGoal(useNow());
  const day = useNearDayName()(localDate);
  const goal = useFromJournal(({ days }) => onDate(days, localDate)?.goal);
  const [wanted, setWanted] = useState<string | null>(null);
  const save = async (text: string) => {
    if (!(await trySaving(store.save(goalChanges(localDate, goal, text))))) return;
    setWanted(null);
    toast(`${day}'s goal is ${text ? 'set' : 'cleared'}.`);
  };
  const isGoal = (text: string) => goal?.text === text;
  return {
    day,
    isGoal,
    toggle: (text) => (isGoal(text) ? save('') : goal ? setWanted(text) : save(text)),
    question: wanted !== null && goal && (
      <Dialog
        title="Replace your goal?"
        text={`${day}'s goal is “${goal.text}”${goal.done ? ', which is done' : ''}. “${wanted}” would take its place.`}
        action={{ label: 'Replace it', onPress: () => save(wanted) }}
        cancelLabel="Keep my goal"
        onCancel={() => setWanted(null)}
      />
    ),
  };
}
