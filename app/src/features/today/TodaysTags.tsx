import { type Day } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useJournal } from '../../data/journal';
import { Button, Section, TagRows } from '../../ui';

export function TodaysTags({ day }: { day: Day | undefined }) {
  const navigation = useNavigation();
  const logged = useJournal().tags.filter((tag) => day?.tagIds.includes(tag.id));
  return (
    <Section title="Boosters and drainers today" rows>
      <TagRows tags={logged} />
      <Button
        kind="quiet"
        icon={Plus}
        label={logged.length ? 'Log another' : 'Log a booster or drainer'}
        onPress={() => navigation.navigate('Tags')}
      />
    </Section>
  );
}
