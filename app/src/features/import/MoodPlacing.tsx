import { entryCount, RATINGS, type Rating } from '@burnout/core/journal';
import type { Mood } from '@burnout/core/transfer';
import { Section, Text } from '../../ui';
import { Choice } from './Choice';

const STOPS = RATINGS.map((value) => ({ value, label: String(value) }));

export function MoodPlacing({
  moods,
  onPlace,
}: {
  moods: readonly Mood[];
  onPlace: (name: string, rating: Rating) => void;
}) {
  return (
    <Section title="Your moods">
      <Text variant="small" tone="soft">
        The file has only their names. Place each from 1 (awful) to 5 (great). An ordinary, fine day is a 4.
      </Text>
      {moods.map(({ name, count, rating }) => (
        <Choice
          key={name}
          name={name}
          detail={rating ? entryCount(count) : `${entryCount(count)}, not placed`}
          needed={!rating}
          options={STOPS}
          value={rating}
          onChange={(placed) => onPlace(name, placed)}
        />
      ))}
    </Section>
  );
}
