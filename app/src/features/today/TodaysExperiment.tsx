import { daysBetween, type LocalDate } from '@burnout/core/calendar';
import {
  assignmentOn,
  daysOfExperiment,
  dayWords,
  experimentsOf,
  lastDayOf,
  statusOf,
} from '@burnout/core/experiments';
import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useJournal } from '../../data/journal';
import { ExperimentStrip, Row, Section } from '../../ui';

/** After this long, an unread result leaves Today and is shown only under Insights. */
const DAYS_RESULT_IS_NEWS = 14;

/** The latest experiment: what it asks today, or its result once that is ready. */
export function TodaysExperiment({ today }: { today: LocalDate }) {
  const navigation = useNavigation();
  const journal = useJournal();
  const [experiment] = experimentsOf(journal);
  if (!experiment) return null;
  const { localDate, action, answer } = experiment;
  const open = () => navigation.navigate('Experiment', { localDate });
  const status = statusOf(experiment, journal, today);

  if (status === 'running') {
    const { headline, progress } = dayWords(experiment, journal, today);
    const doIt = assignmentOn(experiment, journal, today) === 'on';
    return (
      <Section title="Your experiment" aside={progress} rows>
        <Row
          icon={FlaskConical}
          title={headline}
          detail={doIt ? action : `Testing: ${action}`}
          onPress={open}
        >
          <ExperimentStrip days={daysOfExperiment(experiment, journal)} today={today} />
        </Row>
      </Section>
    );
  }
  if (status === 'stopped' || answer || daysBetween(lastDayOf(experiment), today) > DAYS_RESULT_IS_NEWS)
    return null;
  return (
    <Section title="Your experiment" rows>
      <Row icon={FlaskConical} title="The result is ready" detail={action} onPress={open} />
    </Section>
  );
}
