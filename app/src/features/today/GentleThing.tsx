import type { LocalDate } from '@burnout/core/calendar';
import { gentleThingOn } from '@burnout/core/insights';
import Feather from 'lucide-react-native/icons/feather';
import { useJournal } from '../../data/journal';
import { Row, Section } from '../../ui';

export function GentleThing({ today }: { today: LocalDate }) {
  const { action, how } = gentleThingOn(useJournal(), today);
  return (
    <Section title="One gentle thing for today" rows>
      <Row icon={Feather} title={action} detail={how} />
    </Section>
  );
}
