import type { LocalDate } from '@burnout/core/calendar';
import { goalChanges, type Goal } from '@burnout/core/journal';
import { useState, type ReactNode } from 'react';
import { useJournalStore } from '../../data/journal';
import { Dialog, toast, trySaving } from '../../ui';

export interface GoalChoice {
  isGoal(text: string): boolean;
  /** Makes the text today's goal, or takes it back if it already is. */
  toggle(text: string): void;
  /** Asks before a goal is replaced. The screen renders it. */
  question: ReactNode;
}

export function useGoalChoice(today: LocalDate, goal: Goal | undefined): GoalChoice {
  const store = useJournalStore();
  const [wanted, setWanted] = useState<string | null>(null);
  const save = async (text: string) => {
    // A different goal has not been done yet, whatever became of the one that it replaces.
    const changes = goalChanges(today, goal && { ...goal, done: false }, text);
    if (!(await trySaving(store.save(changes)))) return;
    setWanted(null);
    toast(text ? "That is today's goal." : "Today's goal is cleared.");
  };
  const isGoal = (text: string) => goal?.text === text;
  return {
    isGoal,
    toggle: (text) => (isGoal(text) ? save('') : goal ? setWanted(text) : save(text)),
    question: wanted !== null && goal && (
      <Dialog
        title="Replace today's goal?"
        text={`You already have “${goal.text}”${goal.done ? ', which is done' : ''}. “${wanted}” would take its place.`}
        action={{ label: 'Replace it', onPress: () => save(wanted) }}
        cancelLabel="Keep my goal"
        onCancel={() => setWanted(null)}
      />
    ),
  };
}
