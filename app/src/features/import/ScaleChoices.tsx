import { entryCount, RATING_KEYS, RATING_NAMES } from '@burnout/core/journal';
import type { Scale, ScaleUse, ScaleUses } from '@burnout/core/transfer';
import { View } from 'react-native';
import { CheckRow, Chip, Inline, Section, Stack, Text } from '../../ui';

/** Scales on which a high number is most likely bad. */
const USUALLY_BAD = /stress|anxi|pain|tired|fatigue|exhaust|burn/i;

interface Props {
  scales: readonly Scale[];
  uses: ScaleUses;
  onChange: (uses: ScaleUses) => void;
}

export function ScaleChoices({ scales, uses, onChange }: Props) {
  function set(name: string, use: ScaleUse | null) {
    const next = new Map(uses);
    if (use) next.set(name, use);
    else next.delete(name);
    onChange(next);
  }

  return (
    <Section title="Your scales">
      <Text variant="small" tone="soft">
        A scale can stand for one of the ratings here.
      </Text>
      {scales.map(({ name, low, high, logs }) => {
        const use = uses.get(name);
        return (
          <Stack key={name} gap="xs">
            <Inline spread wrap gap="xs">
              <Text>{name}</Text>
              <Text variant="small" tone="soft">{`${low} to ${high}, ${entryCount(logs.length)}`}</Text>
            </Inline>
            <View role="radiogroup" aria-label={name}>
              <Inline wrap gap="s">
                <Chip radio label="Leave out" checked={!use} onPress={() => set(name, null)} />
                {RATING_KEYS.map((key) => (
                  <Chip
                    key={key}
                    radio
                    label={RATING_NAMES[key]}
                    checked={use?.key === key}
                    onPress={() => set(name, { key, reversed: use?.reversed ?? USUALLY_BAD.test(name) })}
                  />
                ))}
              </Inline>
            </View>
            {use && (
              <CheckRow
                title={`High ${name} is bad`}
                detail={`Its ${high} will count as the ${use.reversed ? 'worst' : 'best'} rating.`}
                checked={use.reversed}
                onChange={(reversed) => set(name, { ...use, reversed })}
              />
            )}
          </Stack>
        );
      })}
    </Section>
  );
}
