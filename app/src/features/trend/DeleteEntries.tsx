import { entryCount } from '@burnout/core/journal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useDrafts } from '../../data/drafts';
import { useJournalStore } from '../../data/journal';
import { Button, CheckRow, Dialog, Text, toast, trySaving } from '../../ui';
import type { Deletable } from './day-entries';

interface Props {
  /** The day, in words. */
  date: string;
  entries: Deletable[];
}

export function DeleteEntries(props: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="quiet" icon={Trash} label="Delete an entry" onPress={() => setAsking(true)} />
      {asking && <Question {...props} onClose={() => setAsking(false)} />}
    </>
  );
}

function Question({ date, entries, onClose }: Props & { onClose: () => void }) {
  const store = useJournalStore();
  const drafts = useDrafts();
  const [keys, setKeys] = useState<string[]>([]);
  const [problem, setProblem] = useState<string | null>(null);
  const chosen = entries.filter(({ key }) => keys.includes(key));
  const count = entryCount(chosen.length);

  const remove = async () => {
    if (chosen.length === 0) return setProblem('Tick what you want to delete.');
    const removals = chosen.map(({ removal }) => removal);
    try {
      await store.save(removals);
    } catch {
      return setProblem("That couldn't be deleted on this device. Nothing has changed. Try again.");
    }
    void trySaving(drafts.forget(removals));
    toast(`${count} deleted`);
    onClose();
  };
  return (
    <Dialog
      title={`Delete from ${date}?`}
      text="What you tick is deleted on all your devices, and cannot be brought back. Deleting a check-in or a health summary changes the scores from that day on."
      action={{ label: chosen.length ? `Delete ${count}` : 'Delete', kind: 'final', onPress: remove }}
      cancelLabel="Keep everything"
      onCancel={onClose}
    >
      <View>
        {entries.map(({ key, name, detail }) => (
          <CheckRow
            key={key}
            title={name}
            detail={detail}
            checked={keys.includes(key)}
            onChange={(checked) => {
              setKeys(checked ? [...keys, key] : keys.filter((other) => other !== key));
              setProblem(null);
            }}
          />
        ))}
      </View>
      {problem && (
        <Text variant="small" tone="error" role="alert">
          {problem}
        </Text>
      )}
    </Dialog>
  );
}
