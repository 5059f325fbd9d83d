import type { TagKind } from '@burnout/core/journal';
import { startersLeft } from '@burnout/core/tags';
import Plus from 'lucide-react-native/icons/plus';
import { newId, useJournal, useJournalStore } from '../../data/journal';
import { Chip, Inline, space, Stack, Text, trySaving } from '../../ui';

const FEW = 4;

interface Props {
  kind: TagKind;
  /** Shows a shorter offer, for someone who already has tags. */
  few: boolean;
  onAdded: (id: string) => void;
}

export function Starters({ kind, few, onAdded }: Props) {
  const store = useJournalStore();
  const starters = startersLeft(useJournal().tags).filter((starter) => starter.kind === kind);
  const add = (name: string) => {
    const id = newId();
    onAdded(id);
    return trySaving(store.save([{ table: 'tags', put: { id, name, kind, archived: false } }]));
  };
  if (starters.length === 0) return null;
  return (
    <Stack gap="s" style={{ paddingTop: space.m }}>
      <Text variant="small" tone="soft">
        {few ? 'More ideas' : 'Ideas to start with'}
      </Text>
      <Inline wrap>
        {starters.slice(0, few ? FEW : undefined).map(({ name }) => (
          <Chip key={name} icon={Plus} label={name} spoken={`Add ${name}`} onPress={() => add(name)} />
        ))}
      </Inline>
    </Stack>
  );
}
