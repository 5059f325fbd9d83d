import { daysAgo, type LocalDate } from '@burnout/core/calendar';
import { explainedFactors, factorWords, leadingFactors, type RatedDay } from '@burnout/core/scoring';
import { useNavigation } from '@react-navigation/native';
import { useHistory } from '../../data/journal';
import { Chip, Inline, Section } from '../../ui';

export function FactorChips({ day, today }: { day: RatedDay; today: LocalDate }) {
  const navigation = useNavigation();
  const factors = leadingFactors(explainedFactors(useHistory(), day));
  const compared = !factors.every(({ first }) => first);
  return (
    <Section
      title={`${compared ? 'What moved it' : 'Your lowest ratings'} ${daysAgo(day.localDate, today)}`}
      aside={compared ? 'Points of strain' : undefined}
    >
      <Inline wrap>
        {factors.map(factorWords).map(({ label, direction }) => (
          <Chip
            key={label}
            label={label}
            detail={direction}
            spoken={`${label} ${direction}`}
            onPress={() => navigation.navigate('Breakdown', { localDate: day.localDate })}
          />
        ))}
      </Inline>
    </Section>
  );
}
