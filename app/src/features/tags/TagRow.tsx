import type { LocalDate } from '@burnout/core/calendar';
import { counted } from '@burnout/core/journal';
import { progressWords, tagLogChange, type TagEffect } from '@burnout/core/tags';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useJournalStore } from '../../data/journal';
import { Chip, Inline, Row, Text, trySaving } from '../../ui';
import { EffectBadge } from './EffectBadge';
import { KIND_WORDS } from './kinds';

export function TagRow({ found, today, logged }: { found: TagEffect; today: LocalDate; logged: boolean }) {
  const navigation = useNavigation();
  const store = useJournalStore();
  const { tag, logCount } = found;
  return (
    <Row
      title={tag.name}
      detail={tag.archived ? KIND_WORDS[tag.kind].one : undefined}
      onPress={() => navigation.navigate('Tag', { id: tag.id })}
      control={
        tag.archived ? (
          <Chip
            label="Restore"
            spoken={`Restore ${tag.name}`}
            onPress={() => trySaving(store.save([{ table: 'tags', put: { ...tag, archived: false } }]))}
          />
        ) : (
          <Chip
            icon={Plus}
            label="Today"
            spoken={`Log ${tag.name} for today`}
            checked={logged}
            onPress={() => trySaving(store.save([tagLogChange(tag.id, today, !logged)]))}
          />
        )
      }
    >
      <Inline wrap style={{ rowGap: 0 }}>
        {!tag.archived && <EffectBadge found={found} />}
        <Text variant="small" tone="soft">
          {[counted(logCount, 'log'), !tag.archived && progressWords(found)].filter(Boolean).join(' · ')}
        </Text>
      </Inline>
    </Row>
  );
}
