import { indexOfDate, longDate, onDate } from '@burnout/core/calendar';
import { ALPHA, BASELINE_DAYS, round } from '@burnout/core/scoring';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useNow } from '../../data/clock';
import { useHistory } from '../../data/journal';
import { Button, Empty, FactorList, Row, Screen, Section, Text } from '../../ui';

const TITLE = 'What moved your score';

export function Breakdown({ route }: StaticScreenProps<{ localDate: string }>) {
  const { localDate } = route.params;
  const navigation = useNavigation();
  const today = useNow().localDate;
  const history = useHistory();
  const rated = onDate(history.rated, localDate);
  const day = onDate(history.days, localDate);
  if (!rated || !day) {
    return (
      <Screen title={TITLE}>
        <Empty
          icon={CalendarOff}
          title="No check-in on that day"
          text="Factors come from a day's check-ins."
        />
      </Screen>
    );
  }
  const before = history.rated[indexOfDate(history.rated, localDate) - 1]?.value ?? null;
  return (
    <Screen title={TITLE} subtitle={longDate(localDate, today)}>
      <Text>
        {`These are points of the day's strain, of which ${ALPHA * 100}% reaches the score. Each rating is set against your own average over the ${BASELINE_DAYS} days before: plus means more strain than usual, minus means less.`}
      </Text>
      <Section title="Factors" aside="Points of strain" rows>
        <FactorList factors={rated.factors} day={day} />
      </Section>
      <Section title="From the day to the score" rows>
        {before !== null && <Row title="Score before" value={String(before)} />}
        <Row title="This day's strain" value={String(round(rated.strain))} />
        {rated.value !== null && (
          <Row title={before === null ? 'Your first score' : 'Score after'} value={String(rated.value)} />
        )}
      </Section>
      <Button kind="quiet" label="How the score works" onPress={() => navigation.navigate('Method')} />
    </Screen>
  );
}
