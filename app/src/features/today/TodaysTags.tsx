import { onDate, type LocalDate } from '@burnout/core/calendar';
import { byUse, tagLogChange } from '@burnout/core/tags';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useFromJournal, useJournalStore } from '../../data/journal';
import { Chip, Inline, Section, TAG_GLYPHS, trySaving } from '../../ui';

const CHIPS_SHOWN = 6;

/** The most used tags and any others logged today, each one tap. */
export function TodaysTags({ today }: { today: LocalDate }) {
  const navigation = useNavigation();
  const store = useJournalStore();
  const logged = useFromJournal(({ days }) => onDate(days, today)?.tagIds ?? []);
  const tags = useFromJournal((journal) => [
    ...byUse(journal, today),
    ...journal.tags.filter(({ archived }) => archived),
  ]);
  const shown = tags.filter(
    ({ id, archived }, rank) => (rank < CHIPS_SHOWN && !archived) || logged.includes(id),
  );
  return (
    <Section title="Boosters and drainers today">
      <Inline wrap>
        {shown.map(({ id, name, kind }) => (
          <Chip
            key={id}
            icon={TAG_GLYPHS[kind]}
            label={name}
            checked={logged.includes(id)}
            onPress={() => trySaving(store.save([tagLogChange(id, today, !logged.includes(id))]))}
          />
        ))}
        <Chip
          icon={Plus}
          label={shown.length ? 'Another' : 'Log a booster or drainer'}
          spoken={shown.length ? 'Another booster or drainer' : undefined}
          onPress={() => navigation.navigate('Tags')}
        />
      </Inline>
    </Section>
  );
}
