import type { LocalDate } from '@burnout/core/calendar';
import { isReviewFresh } from '@burnout/core/review';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useJournal } from '../../data/journal';
import { Row, Section } from '../../ui';

export function ThisWeek({ today }: { today: LocalDate }) {
  const navigation = useNavigation();
  const { days } = useJournal();
  if (!isReviewFresh(days, today)) return null;
  return (
    <Section title="Your week" rows>
      <Row
        icon={CalendarCheck}
        title="Your weekly review is ready"
        onPress={() => navigation.navigate('Review')}
      />
    </Section>
  );
}
