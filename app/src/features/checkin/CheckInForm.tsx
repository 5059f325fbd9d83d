import { CHECK_IN_NAMES, dayName, isSameSlot, onDate, type Slot } from '@burnout/core/calendar';
import { RATINGS_OF, roomFor } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useMemo, useRef, useState } from 'react';
import { useNow } from '../../data/clock';
import { useDraftEdits } from '../../data/draft-edits';
import { useDrafts } from '../../data/drafts';
import { useJournal, useJournalStore } from '../../data/journal';
import {
  BothTextsKept,
  Button,
  Dialog,
  Field,
  laterPart,
  Note,
  overLimit,
  RatingControl,
  Screen,
  Text,
  toast,
  trySaving,
} from '../../ui';
import { formChanges, formRatings, loggedTags, TEXTS } from './form';
import { TagPicker } from './TagPicker';

const ExperimentQuestion = laterPart(async () => (await import('./ExperimentQuestion')).ExperimentQuestion);

/** The check-in form. Without `withRatings` it edits only the text, for a day that can no longer be rated. */
export function CheckInForm({ slot, withRatings }: { slot: Slot; withRatings: boolean }) {
  const navigation = useNavigation();
  const now = useNow();
  const store = useJournalStore();
  const journal = useJournal();
  const { days, experiments, tags } = journal;
  const drafts = useDrafts();
  const day = onDate(days, slot.localDate);

  const [opened] = useState(() => ({
    editing: !!day?.[slot.kind] || !withRatings,
    due: isSameSlot(slot, now),
  }));
  const { draft, restored, rate, switchTag, write } = useDraftEdits(slot, day, trySaving);
  const [triedToSave, setTriedToSave] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  const saving = useRef(false);
  const values = formRatings(slot.kind, draft, day);
  const logged = useMemo(() => loggedTags(draft.tags, day), [draft.tags, day]);
  const { label, limit: usualLimit } = TEXTS[slot.kind];
  const written = slot.kind === 'morning' ? day?.goal : day?.reflection;
  const limit = roomFor(draft.startedFrom, usualLimit);

  const leave = () => {
    void trySaving(drafts.discard(slot));
    navigation.goBack();
  };

  // Correcting a text that stands alone needs no check-in to go with it.
  const correctsText = !day?.[slot.kind] && !!draft.startedFrom && draft.text !== draft.startedFrom;
  const problem =
    withRatings && !values.isRated && !correctsText
      ? 'Choose at least one rating.'
      : overLimit(draft.text, limit) && `Shorten the ${label.toLowerCase()} to save.`;
  const save = async () => {
    if (problem) return setTriedToSave(true);
    if (saving.current) return;
    saving.current = true;
    if (await trySaving(store.save(formChanges(slot.kind, draft, day, tags), { onSaved: leave })))
      toast(`${values.isRated ? 'Check-in' : label} saved`);
    else saving.current = false;
  };

  const date = dayName(slot.localDate, now.localDate, journal);
  const text = { label, value: draft.text, limit, onChangeText: write };
  return (
    <Screen
      title={withRatings ? CHECK_IN_NAMES[slot.kind] : label}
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
      {restored && (
        <Note icon={PencilLine} text="Your unsaved draft is back as you left it.">
          <Button kind="quiet" label="Discard draft" onPress={() => setDiscarding(true)} />
        </Note>
      )}
      {written?.conflicted && <BothTextsKept />}
      {withRatings &&
        RATINGS_OF[slot.kind].map((key) => (
          <RatingControl
            key={key}
            rates={key}
            hint={key === 'recovery' ? 'How far did you switch off and recharge?' : undefined}
            value={values.ratings[key]}
            onRate={rate}
          />
        ))}
      {slot.kind === 'morning' ? (
        <Field
          multiline={limit > usualLimit || draft.startedFrom.includes('\n')}
          placeholder="One thing to focus on (optional)"
          returnKeyType="done"
          {...text}
        />
      ) : (
        <>
          {experiments.length > 0 && <ExperimentQuestion localDate={slot.localDate} />}
          <TagPicker today={now.localDate} logged={logged} onChange={switchTag} />
          <Field placeholder="Anything to set down before you rest? (optional)" multiline {...text} />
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
