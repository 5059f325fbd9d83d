import type { LocalDate } from '@burnout/core/calendar';
import { focusAfter, isReviewFresh, lastEndedWeek } from '@burnout/core/review';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useJournal } from '../../data/journal';
import { Row, Section } from '../../ui';

/** The focus from the last review, or else that review while it is fresh. */
export function ThisWeek({ today }: { today: LocalDate }) {
  const navigation = useNavigation();
  const journal = useJournal();
  const week = lastEndedWeek(journal.days, today);
  const focus = focusAfter(journal, week);
  if (!focus && !isReviewFresh(journal.days, today)) return null;
  return (
    <Section title={focus ? 'Your focus for the week' : 'Your week'} rows>
      <Row
        icon={CalendarCheck}
        title={focus ?? 'Your weekly review is ready'}
        onPress={() => navigation.navigate('Review', { week })}
      />
    </Section>
  );
}
