import { addDays, longDate, onDate, type LocalDate } from '@burnout/core/calendar';
import {
  ALPHA,
  BASELINE_DAYS,
  lastScoreBy,
  round,
  unscoredBefore,
  type History,
  type RatedDay,
} from '@burnout/core/scoring';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useNow } from '../../data/clock';
import { useHistory } from '../../data/journal';
import { Button, Empty, FactorList, Row, Screen, Section, space, Text } from '../../ui';

const TITLE = 'What moved your score';

export function Breakdown({ route }: StaticScreenProps<{ localDate: string }>) {
  const { localDate } = route.params;
  const navigation = useNavigation();
  const today = useNow().localDate;
  const history = useHistory();
  const rated = onDate(history.rated, localDate);
  if (!rated) {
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
  return (
    <Screen title={TITLE} subtitle={longDate(localDate, today)}>
      <Section title="From the day to the score" rows>
        <Steps history={history} rated={rated} today={today} />
      </Section>
      <Section title="Factors" aside="Points of strain" rows>
        <FactorList history={history} rated={rated} />
        <Text variant="small" tone="soft" style={{ paddingTop: space.s }}>
          {`These are points of the day's strain, of which ${ALPHA * 100}% reaches the score. Each rating is set against your own average over the ${BASELINE_DAYS} days before.`}
        </Text>
      </Section>
      <Button kind="quiet" label="How the score works" onPress={() => navigation.navigate('Method')} />
    </Screen>
  );
}

/** The days before a first score have no score of their own, so that one lists their strains. */
function Steps({ history, rated, today }: { history: History; rated: RatedDay; today: LocalDate }) {
  const before = lastScoreBy(history, addDays(rated.localDate, -1));
  const first = rated.scoredDays === 1;
  return (
    <>
      {rated.scoredDays > 1 && <Row title="Score before" value={String(before?.value)} />}
      {unscoredBefore(history, rated).map(({ localDate, strain }) => (
        <Row
          key={localDate}
          title={`Strain on ${longDate(localDate, today)}`}
          value={String(round(strain))}
        />
      ))}
      <Row title="This day's strain" value={String(round(rated.strain))} />
      {rated.value !== null && (
        <Row
          title={first ? 'Your first score' : 'Score after'}
          detail={`${first ? "It starts at the first day's strain. " : ''}Each day moves it ${ALPHA * 100}% of the way to that day's strain.`}
          value={String(rated.value)}
        />
      )}
    </>
  );
}
