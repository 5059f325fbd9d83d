import type { LocalDate } from '@burnout/core/calendar';
import { dayWords, experimentsOf, resultOf, statusOf, VERDICT_NAMES } from '@burnout/core/experiments';
import type { Experiment } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useMayExperiment } from '../../data/findings';
import { useHistory, useJournal } from '../../data/journal';
import { useFirstPull } from '../../data/sync';
import { Folded, Row, Section } from '../../ui';

export function Experiments({ today }: { today: LocalDate }) {
  const navigation = useNavigation();
  const journal = useJournal();
  const history = useHistory();
  const { fetching } = useFirstPull();
  const mayStart = useMayExperiment();
  const experiments = experimentsOf(journal);
  if (!mayStart && experiments.length === 0) return null;

  const stateOf = (experiment: Experiment) => {
    const status = statusOf(experiment, journal, today);
    if (status === 'running') return dayWords(experiment, journal, today).progress;
    if (status === 'stopped') return 'Stopped';
    return journal.complete && !fetching
      ? VERDICT_NAMES[resultOf(experiment, journal, history).verdict]
      : 'Finished';
  };
  return (
    <Section title="Experiments" rows>
      {mayStart && (
        <Row
          icon={FlaskConical}
          title="Find out if something helps"
          onPress={() => navigation.navigate('NewExperiment')}
        />
      )}
      <Folded items={experiments} first={mayStart ? 1 : 2} name="experiments">
        {(experiment) => (
          <Row
            key={experiment.localDate}
            title={experiment.action}
            value={stateOf(experiment)}
            onPress={() => navigation.navigate('Experiment', { localDate: experiment.localDate })}
          />
        )}
      </Folded>
    </Section>
  );
}
