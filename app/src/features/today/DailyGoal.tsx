import { addDays, onDate, type LocalDate } from '@burnout/core/calendar';
import { goalTick, type Goal } from '@burnout/core/journal';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { useNearDayName } from '../../data/clock';
import { useFromJournal, useJournalStore } from '../../data/journal';
import { BOTH_TEXTS_KEPT, Button, CheckRow, IconButton, Row, Section, trySaving } from '../../ui';
import { GoalDialog } from './GoalDialog';

const useGoal = (date: LocalDate) => useFromJournal(({ days }) => onDate(days, date)?.goal);

/** Today's goal, the day before's while it is still to tick, and the next day's once there is one. */
export const DailyGoal = memo(function DailyGoal({ today }: { today: LocalDate }) {
  const store = useJournalStore();
  const nameOf = useNearDayName();
  const earlier = useGoal(addDays(today, -1));
  const goal = useGoal(today);
  const next = useGoal(addDays(today, 1));
  // The date is fixed when the form opens, so a goal typed across the day's start stays on its day.
  const [editing, setEditing] = useState<LocalDate | null>(null);
  // It stays in sight once ticked, so that a slip can be taken back.
  const [tickedLate, setTickedLate] = useState<LocalDate | null>(null);

  const tick = (ticked: Goal, done: boolean) => trySaving(store.save([goalTick(ticked, done)]));
  const pencil = (date: LocalDate, label: string) => (
    <IconButton icon={Pencil} label={label} tone="soft" onPress={() => setEditing(date)} />
  );
  return (
    <Section title="Daily goal" rows>
      {goal ? (
        <CheckRow
          title={goal.text}
          detail={goal.conflicted && BOTH_TEXTS_KEPT}
          checked={goal.done}
          onChange={(done) => tick(goal, done)}
          control={pencil(today, 'Edit goal')}
        />
      ) : (
        <Button kind="quiet" icon={Plus} label="Set a goal for today" onPress={() => setEditing(today)} />
      )}
      {earlier && (!earlier.done || tickedLate === earlier.localDate) && (
        <CheckRow
          title={earlier.text}
          detail={`${nameOf(earlier.localDate)}'s goal`}
          checked={earlier.done}
          onChange={(done) => {
            setTickedLate(earlier.localDate);
            void tick(earlier, done);
          }}
        />
      )}
      {next && (
        <Row
          title={next.text}
          detail={`${nameOf(next.localDate)}'s goal`}
          control={pencil(next.localDate, `Edit ${nameOf(next.localDate)}'s goal`)}
        />
      )}
      {editing && <GoalDialog localDate={editing} onClose={() => setEditing(null)} />}
    </Section>
  );
});
