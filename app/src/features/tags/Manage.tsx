import { counted, type TagTheme } from '@burnout/core/journal';
import { THEME_NAMES, themeOf, type TagEffect } from '@burnout/core/tags';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useJournal, useJournalStore } from '../../data/journal';
import { Dialog, Row, Section, TagThemeDialog, toast, trySaving } from '../../ui';
import { TagForm } from './TagForm';

export function Manage({ found }: { found: TagEffect }) {
  const { tag } = found;
  const store = useJournalStore();
  const [open, setOpen] = useState<'edit' | 'theme' | 'delete' | null>(null);
  const close = () => setOpen(null);
  const current = themeOf(tag);
  const saveTheme = async (theme: TagTheme) => {
    if (await trySaving(store.save([{ table: 'tags', put: { ...tag, theme } }]))) close();
  };
  const toggleArchived = async () => {
    if (await trySaving(store.save([{ table: 'tags', put: { ...tag, archived: !tag.archived } }]))) {
      toast(tag.archived ? 'Restored.' : 'Archived. Its logs are kept.');
    }
  };
  return (
    <Section title="Manage" rows>
      <Row icon={Pencil} title="Rename or change kind" onPress={() => setOpen('edit')} />
      <Row
        icon={Shapes}
        title="What it is about"
        value={current ? THEME_NAMES[current] : 'Not set'}
        onPress={() => setOpen('theme')}
      />
      <Row
        icon={tag.archived ? ArchiveRestore : Archive}
        title={tag.archived ? 'Restore' : 'Archive'}
        detail={tag.archived ? 'Brings it back to check-ins' : 'Takes it out of check-ins and keeps its logs'}
        onPress={toggleArchived}
      />
      <Row icon={Trash} title="Delete" onPress={() => setOpen('delete')} />
      {open === 'edit' && <TagForm tag={tag} name={tag.name} onClose={close} />}
      {open === 'theme' && <TagThemeDialog tag={tag} onAnswer={saveTheme} />}
      {open === 'delete' && <ConfirmDelete found={found} onCancel={close} />}
    </Section>
  );
}

function ConfirmDelete({ found: { tag, logCount }, onCancel }: { found: TagEffect; onCancel: () => void }) {
  const navigation = useNavigation();
  const journal = useJournal();
  const store = useJournalStore();
  const remove = async () => {
    const saving = store.save([{ table: 'tags', remove: { id: tag.id } }]);
    navigation.goBack();
    if (await trySaving(saving)) toast(`Deleted “${tag.name}”.`);
  };
  return (
    <Dialog
      title={`Delete “${tag.name}”?`}
      text={`This also deletes its ${counted(logCount, 'log')}, on all your devices, and cannot be undone. Your check-ins and scores stay. Archiving keeps everything.`}
      // Until the older days have loaded, the counts would be short.
      action={{ kind: 'final', label: 'Delete for good', busy: !journal.complete, onPress: remove }}
      onCancel={onCancel}
    />
  );
}
