import { explainedFactors, factorWords, leadingFactors, type RatedDay } from '@burnout/core/scoring';
import { useNavigation } from '@react-navigation/native';
import { useDaysAgo } from '../../data/clock';
import { useHistory } from '../../data/journal';
import { Chip, Inline, Section } from '../../ui';

export function FactorChips({ day }: { day: RatedDay }) {
  const daysAgo = useDaysAgo();
  const navigation = useNavigation();
  const factors = leadingFactors(explainedFactors(useHistory(), day));
  const compared = !factors.every(({ first }) => first);
  const title = !compared
    ? 'Your lowest ratings'
    : factors.some(({ points }) => points)
      ? 'What moved it'
      : 'Nothing stood out';
  return (
    <Section title={`${title} ${daysAgo(day.localDate)}`} aside={compared ? 'Points of strain' : undefined}>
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
