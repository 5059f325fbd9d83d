import { LIMITS, TAG_KINDS, type Tag, type TagKind } from '@burnout/core/journal';
import { checkTagName, themeOf, type NameCheck } from '@burnout/core/tags';
import { useState } from 'react';
import { newId, useJournal, useJournalStore } from '../../data/journal';
import { Button, Dialog, Field, Segmented, Stack, Text, trySaving } from '../../ui';
import { KIND_WORDS } from './kinds';

const KIND_OPTIONS = TAG_KINDS.map((value) => ({ value, label: KIND_WORDS[value].one }));

interface Props {
  /** The tag to edit. Without one, the form adds a tag. */
  tag?: Tag;
  name: string;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function TagForm({ tag, name, onSaved, onClose }: Props) {
  const { tags } = useJournal();
  const store = useJournalStore();
  // One id for whatever this form makes, so that a double tap makes one tag.
  const [id] = useState(() => tag?.id ?? newId());
  const [typed, setTyped] = useState(name);
  const [kind, setKind] = useState<TagKind>(tag?.kind ?? 'booster');
  const [refusal, setRefusal] = useState<Exclude<NameCheck, { problem: null }> | null>(null);

  const save = async (put: Tag) => {
    if (!(await trySaving(store.save([{ table: 'tags', put }])))) return;
    onSaved?.(put.id);
    onClose();
  };
  const submit = () => {
    const check = checkTagName(typed, tags, id);
    // A starter's theme goes by its name, so it is written down before the name changes.
    const theme = tag && themeOf(tag);
    if (check.problem === null)
      void save({ id, name: check.name, kind, archived: tag?.archived ?? false, theme });
    else setRefusal(check);
  };

  return (
    <Dialog
      title={tag ? 'Rename or change kind' : 'Add a booster or drainer'}
      action={{ label: tag ? 'Save' : 'Add', onPress: submit }}
      onCancel={onClose}
    >
      <Field
        label="Name"
        value={typed}
        limit={LIMITS.tagName}
        error={refusal?.message}
        onChangeText={(text) => {
          setTyped(text);
          setRefusal(null);
        }}
        onSubmitEditing={submit}
        autoFocus
      />
      {refusal?.problem === 'archived' && !tag && (
        <Button
          label={`Restore “${refusal.twin.name}”`}
          onPress={() => save({ ...refusal.twin, archived: false })}
        />
      )}
      <Stack gap="xs">
        <Segmented label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
        <Text variant="small" tone="soft">{`${KIND_WORDS[kind].meaning}.`}</Text>
      </Stack>
    </Dialog>
  );
}
