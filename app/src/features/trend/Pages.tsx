import { addDays, daysBetween, longDate, onDate, type LocalDate } from '@burnout/core/calendar';
import { hasCheckIn } from '@burnout/core/journal';
import { periodAfter, periodAround, periodBefore, periodName, type Span } from '@burnout/core/review';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useJournal } from '../../data/journal';
import { Button, Loading, Pager, Row, Section, Segmented, space, Stack } from '../../ui';
import { DayDetails } from './DayDetails';
import { KindsOfDay } from './KindsOfDay';
import { PeriodView } from './PeriodView';

const SPANS: { value: Span; label: string }[] = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 'year', label: 'Year' },
];

/** How far back the scores are already right while older entries are still being read. */
const READY_DAYS = 90;
/** The window width that leaves room for the sidebar, the chart and the day. */
const BESIDE_FROM = 1000;

/** The whole history, a page at a time. The page is the one that holds the picked day. */
export function Pages({ today }: { today: LocalDate }) {
  const navigation = useNavigation();
  const wide = useWindowDimensions().width >= BESIDE_FROM;
  const { days, complete } = useJournal();
  // A history under a week opens on 7 days, as it would be tiny in 30.
  const [span, setSpan] = useState<Span>(complete && daysBetween(days[0]!.localDate, today) < 7 ? 7 : 30);
  const [chosen, choose] = useState<LocalDate | null>(null);

  // After a flight west, the newest check-in can be dated tomorrow.
  const tomorrow = onDate(days, addDays(today, 1));
  const newest = tomorrow && hasCheckIn(tomorrow) ? tomorrow.localDate : today;
  const picked = chosen && chosen < newest ? chosen : newest;
  const pick = (date: LocalDate) => choose(date < newest ? date : null);
  const { first, last } = periodAround(span, picked, newest);
  const period = useMemo(() => ({ span, first, last }), [span, first, last]);
  const changeSpan = (next: Span) => {
    setSpan(next);
    // An old diary's year opens where it ends, and not on the empty months since.
    const latest = days.filter(hasCheckIn).pop()?.localDate;
    if (next === 'year' && latest && latest < periodAround(next, picked, newest).first) pick(latest);
  };
  const after = periodAfter(period, newest);
  const hasEarlier = (date: LocalDate) => !complete || days[0]!.localDate < date;
  const ready = complete || daysBetween(first, newest) < READY_DAYS;
  // The chart is drawn first and follows a finger at once. The details catch up.
  const detailed = useDeferredValue<LocalDate | null>(picked, null);

  const further = (
    <Stack gap="xl" style={styles.further}>
      {ready && <KindsOfDay period={period} today={today} />}
      <Section title="Look further" rows>
        <Row
          icon={CalendarCheck}
          title="Weekly reviews"
          detail="Each week’s shape, and what lay behind it"
          onPress={() => navigation.navigate('Review')}
        />
        <Row
          icon={Search}
          title="Your reflections"
          detail="Read or search what you wrote"
          onPress={() => navigation.navigate('Search')}
        />
        <Row
          icon={FileText}
          title="Summary for a doctor"
          detail="A page to print or share"
          onPress={() => navigation.navigate('Summary')}
        />
      </Section>
    </Stack>
  );
  return (
    <View style={wide ? styles.beside : styles.under}>
      <Stack gap="l" style={wide && styles.chart}>
        <Stack gap="xs">
          <Segmented label="How much to show" options={SPANS} value={span} onChange={changeSpan} />
          <Pager
            title={periodName(period)}
            back={{
              label: 'Earlier',
              disabled: !hasEarlier(first),
              onPress: () => pick(periodBefore(period, newest).last),
            }}
            forward={{ label: 'Later', disabled: !after, onPress: () => after && pick(after.last) }}
          />
        </Stack>
        {ready ? (
          <PeriodView period={period} today={today} picked={picked} onPick={pick} />
        ) : (
          <Loading text="Opening your older entries…" />
        )}
        {after && <Button kind="quiet" label="Back to today" onPress={() => choose(null)} />}
        {wide && further}
      </Stack>
      <Stack gap="l" style={wide && styles.details}>
        {ready && detailed && (
          <>
            <Pager
              heading
              title={longDate(detailed, today)}
              back={{
                label: 'Day before',
                disabled: !hasEarlier(picked),
                onPress: () => pick(addDays(picked, -1)),
              }}
              forward={{
                label: 'Day after',
                disabled: picked === newest,
                onPress: () => pick(addDays(picked, 1)),
              }}
            />
            <DayDetails key={detailed} localDate={detailed} />
          </>
        )}
      </Stack>
      {!wide && detailed && further}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: space.xxl },
  under: { gap: space.l },
  further: { marginTop: space.m },
  chart: { flex: 3, minWidth: 0 },
  details: { flex: 2, minWidth: 0 },
});
