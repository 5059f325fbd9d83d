import { dateInWords, isLocalDate, longDate, onDate, type LocalDate } from '@burnout/core/calendar';
import { standingOn } from '@burnout/core/scoring';
import type { StaticScreenProps } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useNow } from '../../data/clock';
import { useHistory, useJournal } from '../../data/journal';
import { BandLabel, Empty, Inline, Loading, Screen, Stack, Text } from '../../ui';
import { DayDetails } from './DayDetails';

export function Day({ route }: StaticScreenProps<{ localDate: string }>) {
  const { localDate } = route.params;
  const today = useNow().localDate;
  const { days, complete } = useJournal();
  if (!isLocalDate(localDate) || (localDate > today && !onDate(days, localDate))) {
    return (
      <Screen title="Day">
        <Empty
          icon={CalendarOff}
          title="Nothing to show for that date"
          text="Go back and pick a day up to today."
        />
      </Screen>
    );
  }
  return (
    <Screen title={longDate(localDate, today)}>
      {complete ? (
        <>
          <ScoreOn localDate={localDate} today={today} />
          <DayDetails localDate={localDate} />
        </>
      ) : (
        <Loading text="Opening your older entries…" />
      )}
    </Screen>
  );
}

function ScoreOn({ localDate, today }: { localDate: LocalDate; today: LocalDate }) {
  const standing = standingOn(useHistory(), localDate);
  if (!standing) return <Text tone="soft">No score on this day. A score needs three recent check-ins.</Text>;
  const { value, band, age, source } = standing;
  return (
    <Inline gap="l">
      <Text variant="figure" style={{ flexShrink: 0 }}>
        {value}
      </Text>
      <Stack gap="xs" style={{ flex: 1 }}>
        <BandLabel band={band} />
        <Text variant="small" tone="soft">
          {age
            ? `Your score, carried over from ${dateInWords(source.localDate, today)}.`
            : 'Your score on this day, out of 100.'}
        </Text>
      </Stack>
    </Inline>
  );
}
