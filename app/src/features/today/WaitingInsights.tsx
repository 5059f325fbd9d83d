import { addDays, between, type LocalDate } from '@burnout/core/calendar';
import { cardsOnShow, DAYS_ON_SHOW, insightsOf } from '@burnout/core/insights';
import { counted } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useJournal } from '../../data/journal';
import { Row, Section } from '../../ui';

export function WaitingInsights({ today }: { today: LocalDate }) {
  const navigation = useNavigation();
  const recent = between(useJournal().days, addDays(today, -DAYS_ON_SHOW), addDays(today, 1));
  const waiting = cardsOnShow(insightsOf({ days: recent }), today).length;
  if (waiting === 0) return null;
  return (
    <Section title="From your entries" rows>
      <Row
        icon={Lightbulb}
        title={`${counted(waiting, 'pattern')} to look at`}
        onPress={() => navigation.navigate('Insights')}
      />
    </Section>
  );
}
