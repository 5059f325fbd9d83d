import { TAG_KINDS, type Day } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useJournal } from '../../data/journal';
import { Button, Row, Section, TAG_GLYPHS } from '../../ui';

export function TodaysTags({ day }: { day: Day | undefined }) {
  const navigation = useNavigation();
  const logged = useJournal().tags.filter((tag) => day?.tagIds.includes(tag.id));
  return (
    <Section title="Boosters and drainers today" rows>
      {TAG_KINDS.map((kind) => {
        const names = logged.filter((tag) => tag.kind === kind).map((tag) => tag.name);
        const detail = kind === 'booster' ? 'Boosters' : 'Drainers';
        return (
          names.length > 0 && (
            <Row key={kind} icon={TAG_GLYPHS[kind]} title={names.join(', ')} detail={detail} />
          )
        );
      })}
      <Button
        kind="quiet"
        icon={Plus}
        label={logged.length ? 'Log another' : 'Log a booster or drainer'}
        onPress={() => navigation.navigate('Tags')}
      />
    </Section>
  );
}
