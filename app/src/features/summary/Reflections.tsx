import { longDate, type LocalDate } from '@burnout/core/calendar';
import { shorten } from '@burnout/core/journal';
import type { Summary } from '@burnout/core/transfer';
import { View } from 'react-native';
import { Button, CheckRow, Inline, Section, Stack, Text } from '../../ui';

interface Props {
  summary: Summary;
  ticked: ReadonlySet<LocalDate>;
  onChange: (ticked: Set<LocalDate>) => void;
}

function opening(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  const start = shorten(line, 140);
  return start === line ? line : `${start}…`;
}

/** Nothing that the person wrote is printed unless they tick it. */
export function Reflections({ summary: { reflections, period }, ticked, onChange }: Props) {
  if (reflections.length === 0) return null;
  const dates = reflections.map(({ localDate }) => localDate);
  const chosen = dates.filter((date) => ticked.has(date));
  const tick = (date: LocalDate, checked: boolean) =>
    onChange(new Set(checked ? [...chosen, date] : chosen.filter((other) => other !== date)));
  return (
    <Section title="Reflections" aside={`${chosen.length} of ${dates.length} included`}>
      <Stack gap="xs">
        <Text variant="small" tone="soft">
          Only those you tick are printed, in full, after the first page.
        </Text>
        <Inline>
          {chosen.length === dates.length ? (
            <Button kind="quiet" label="Untick all" onPress={() => onChange(new Set())} />
          ) : (
            <Button kind="quiet" label="Tick all" onPress={() => onChange(new Set(dates))} />
          )}
        </Inline>
      </Stack>
      <View>
        {[...reflections].reverse().map(({ localDate, text }) => (
          <CheckRow
            key={localDate}
            title={longDate(localDate, period.last)}
            detail={opening(text)}
            checked={ticked.has(localDate)}
            onChange={(checked) => tick(localDate, checked)}
          />
        ))}
      </View>
    </Section>
  );
}
