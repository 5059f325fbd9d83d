import { longDate, onDate, type LocalDate } from '@burnout/core/calendar';
import { goalChanges, LIMITS, roomFor } from '@burnout/core/journal';
import { useNow } from '../../data/clock';
import { useDraftEdits } from '../../data/draft-edits';
import { useDrafts } from '../../data/drafts';
import { useJournal, useJournalStore } from '../../data/journal';
import { Button, Dialog, Field, overLimit, trySaving } from '../../ui';

/** What is typed here stays as a draft until it is saved or discarded. */
export function GoalDialog({ localDate, onClose }: { localDate: LocalDate; onClose: () => void }) {
  const today = useNow().localDate;
  const store = useJournalStore();
  const { discard } = useDrafts();
  const day = onDate(useJournal().days, localDate);
  const { draft, restored, write } = useDraftEdits({ localDate, kind: 'goal' }, day, trySaving);
  const { text, startedFrom } = draft;
  const limit = roomFor(startedFrom, LIMITS.goal);

  const leave = () => {
    void trySaving(discard(draft));
    onClose();
  };
  const save = async () => {
    if (overLimit(text, limit)) return;
    if (await trySaving(store.save(goalChanges(localDate, day?.goal, text, startedFrom)))) leave();
  };
  const advice = day?.goal ? 'Leave it empty to remove the goal.' : 'Small is fine.';
  return (
    <Dialog
      title={`One thing for ${localDate === today ? 'today' : longDate(localDate, today)}`}
      action={{ label: 'Save', onPress: save }}
      cancelLabel={text === startedFrom ? 'Cancel' : 'Finish later'}
      onCancel={onClose}
    >
      <Field
        label="Goal"
        hint={restored ? 'Your unsaved draft is back as you left it.' : advice}
        limit={limit}
        value={text}
        multiline={limit > LIMITS.goal || startedFrom.includes('\n')}
        onChangeText={write}
        onSubmitEditing={save}
        autoFocus
      />
      {restored && <Button kind="quiet" label="Discard draft" onPress={leave} />}
    </Dialog>
  );
}
