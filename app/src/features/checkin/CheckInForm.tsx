import { CHECK_IN_NAMES, dayName, isSameSlot, onDate, type Slot } from '@burnout/core/calendar';
import { RATINGS_OF } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useMemo, useRef, useState } from 'react';
import { useNow } from '../../data/clock';
import { useDrafts } from '../../data/drafts';
import { useJournal, useJournalStore } from '../../data/journal';
import {
  Button,
  Dialog,
  Field,
  Note,
  overLimit,
  RatingControl,
  Screen,
  Text,
  toast,
  trySaving,
} from '../../ui';
import { formChanges, formValues, loggedTags, TEXT_LIMITS } from './form';
import { TagPicker } from './TagPicker';
import { useDraftEdits } from './use-draft-edits';

export function CheckInForm({ slot }: { slot: Slot }) {
  const navigation = useNavigation();
  const now = useNow();
  const store = useJournalStore();
  const { days, tags, settings } = useJournal();
  const drafts = useDrafts();
  const day = onDate(days, slot.localDate);

  const [opened] = useState(() => ({
    draft: drafts.draftOf(slot),
    editing: !!day?.[slot.kind],
    due: isSameSlot(slot, now),
  }));
  const { draft, rate, switchTag, write } = useDraftEdits(opened.draft ?? { ...slot, ratings: {}, tags: {} });
  const [triedToSave, setTriedToSave] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  const saving = useRef(false);
  const values = formValues(draft, day);
  const logged = useMemo(() => loggedTags(draft.tags, day), [draft.tags, day]);
  const limit = TEXT_LIMITS[slot.kind];

  const leave = () => {
    void trySaving(drafts.discard(slot));
    navigation.goBack();
  };

  const problem = !values.isRated
    ? 'Choose at least one rating.'
    : overLimit(values.text, limit) &&
      `Shorten the ${slot.kind === 'morning' ? 'goal' : 'reflection'} to save.`;
  const save = async () => {
    if (problem) return setTriedToSave(true);
    if (saving.current) return;
    saving.current = true;
    if (await trySaving(store.save(formChanges(draft, day, tags), { onSaved: leave })))
      toast('Check-in saved');
    else saving.current = false;
  };

  const date = dayName(slot.localDate, now.localDate, settings.dayStart);
  const text = { value: values.text, limit, onChangeText: write };
  return (
    <Screen
      title={CHECK_IN_NAMES[slot.kind]}
      subtitle={opened.editing ? `Editing ${date}` : opened.due ? date : `Backfill for ${date}`}
      footer={
        <>
          {triedToSave && problem && (
            <Text variant="small" tone="error" role="alert" center>
              {problem}
            </Text>
          )}
          <Button kind="main" label="Save" onPress={save} />
        </>
      }
    >
      {opened.draft && (
        <Note icon={PencilLine} text="Your unsaved draft is back as you left it.">
          <Button kind="quiet" label="Discard draft" onPress={() => setDiscarding(true)} />
        </Note>
      )}
      {RATINGS_OF[slot.kind].map((key) => (
        <RatingControl
          key={key}
          rates={key}
          hint={key === 'recovery' ? 'How far did you switch off and recharge?' : undefined}
          value={values.ratings[key]}
          onRate={rate}
        />
      ))}
      {slot.kind === 'morning' ? (
        <Field label="Goal" placeholder="One thing to focus on (optional)" returnKeyType="done" {...text} />
      ) : (
        <>
          <TagPicker today={now.localDate} logged={logged} onChange={switchTag} />
          <Field
            label="Reflection"
            placeholder="Anything to set down before you rest? (optional)"
            multiline
            {...text}
          />
        </>
      )}
      {discarding && (
        <Dialog
          title="Discard this draft?"
          text="What you saved before stays as it is."
          action={{ label: 'Discard', kind: 'final', onPress: leave }}
          cancelLabel="Keep it"
          onCancel={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}
