import { experimentsOf } from '@burnout/core/experiments';
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useJournal } from '../../data/journal';
import { Row, Section } from '../../ui';

/** The action of the latest experiment, if the person chose to keep it. */
export function KeptHabit() {
  const navigation = useNavigation();
  const [latest] = experimentsOf(useJournal());
  if (latest?.answer !== 'kept') return null;
  return (
    <Section title="A habit you kept" rows>
      <Row
        icon={Repeat}
        title={latest.action}
        onPress={() => navigation.navigate('Experiment', { localDate: latest.localDate })}
      />
    </Section>
  );
}
