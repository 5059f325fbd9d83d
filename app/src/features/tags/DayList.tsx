import { longDate, type LocalDate } from '@burnout/core/calendar';
import { counted } from '@burnout/core/journal';
import { round } from '@burnout/core/scoring';
import type { CountedDay } from '@burnout/core/tags';
import { useNavigation } from '@react-navigation/native';
import { Folded, Row, Section, space, Text } from '../../ui';

interface Props {
  title: string;
  days: readonly CountedDay[];
  first: number;
  today: LocalDate;
}

export function DayList({ title, days, first, today }: Props) {
  const navigation = useNavigation();
  return (
    <Section title={title} aside={counted(days.length, 'day')} rows>
      <Folded items={days} first={first} name={title.toLowerCase()}>
        {({ localDate, nextStrain }) => (
          <Row
            key={localDate}
            title={longDate(localDate, today)}
            value={`Next day ${round(nextStrain)}`}
            onPress={() => navigation.navigate('Day', { localDate })}
          />
        )}
      </Folded>
      {days.length === 0 && (
        <Text tone="soft" style={{ paddingTop: space.m }}>
          None so far.
        </Text>
      )}
    </Section>
  );
}
