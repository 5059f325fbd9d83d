import type { LocalDate } from '@burnout/core/calendar';
import { goalChanges, LIMITS, type Goal } from '@burnout/core/journal';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { useJournalStore } from '../../data/journal';
import { Button, CheckRow, Dialog, Field, IconButton, overLimit, Section, trySaving } from '../../ui';

export const DailyGoal = memo(function DailyGoal({
  localDate,
  goal,
}: {
  localDate: LocalDate;
  goal: Goal | undefined;
}) {
  const store = useJournalStore();
  // The date is fixed when the form opens, so a goal typed across the day's start stays on its day.
  const [form, setForm] = useState<{ localDate: LocalDate; goal: Goal | undefined; text: string } | null>(
    null,
  );
  const edit = () => setForm({ localDate, goal, text: goal?.text ?? '' });
  const save = async () => {
    if (!form || overLimit(form.text, LIMITS.goal)) return;
    if (await trySaving(store.save(goalChanges(form.localDate, form.goal, form.text)))) setForm(null);
  };

  return (
    <Section title="Daily goal" rows>
      {goal ? (
        <CheckRow
          title={goal.text}
          checked={goal.done}
          onChange={(done) => trySaving(store.save([{ table: 'goals', put: { ...goal, done } }]))}
          control={<IconButton icon={Pencil} label="Edit goal" tone="soft" onPress={edit} />}
        />
      ) : (
        <Button kind="quiet" icon={Plus} label="Set a goal for today" onPress={edit} />
      )}
      {form && (
        <Dialog
          title="One thing for today"
          action={{ label: 'Save', onPress: save }}
          onCancel={() => setForm(null)}
        >
          <Field
            label="Goal"
            hint={form.goal ? 'Leave it empty to remove the goal.' : 'Small is fine.'}
            limit={LIMITS.goal}
            value={form.text}
            onChangeText={(text) => setForm({ ...form, text })}
            onSubmitEditing={save}
            autoFocus
          />
        </Dialog>
      )}
    </Section>
  );
});
