import { dateInWords } from '@burnout/core/calendar';
import { rotaName } from '@burnout/core/rota';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useNow, useSchedule } from '../../data/clock';
import { Button, Columns, Folded, Row, Screen, Section, Text } from '../../ui';
import { MarkDays } from './MarkDays';

export function WorkAndLeave() {
  const { navigate } = useNavigation();
  const today = useNow().localDate;
  const rotas = sortBy(useSchedule().rotas, ['localDate']).reverse();
  const add = () => navigate('Pattern');
  return (
    <Screen full title="Work and leave">
      <Columns
        left={<MarkDays today={today} />}
        right={
          <>
            <Section title="Your pattern" rows>
              <Folded items={rotas} first={3} name="patterns">
                {(rota) => (
                  <Row
                    key={rota.localDate}
                    icon={Repeat}
                    title={rotaName(rota)}
                    detail={`From ${dateInWords(rota.localDate, today)}`}
                    onPress={() => navigate('Pattern', { from: rota.localDate })}
                  />
                )}
              </Folded>
              {rotas.length > 0 ? (
                <Button kind="quiet" icon={Plus} label="Start a new pattern" onPress={add} />
              ) : (
                <Row
                  icon={Repeat}
                  title="Set your usual week or rota"
                  detail="Until then, Saturday and Sunday count as days off"
                  onPress={add}
                />
              )}
            </Section>
            <Text variant="small" tone="soft">
              Leave and sick days count in your score, and are left out when looking for what helps or drains
              you. An employer never sees this calendar.
            </Text>
          </>
        }
      />
    </Screen>
  );
}
