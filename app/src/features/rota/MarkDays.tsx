import {
  CHECK_IN_KINDS,
  DAY_KIND_NAMES,
  DAY_KINDS,
  dateInWords,
  datesEnding,
  daysBetween,
  kindOf,
  longDate,
  markOn,
  rotaOn,
  timeInWords,
  windowOn,
  type DayKind,
  type LocalDate,
} from '@burnout/core/calendar';
import { counted } from '@burnout/core/journal';
import { markChanges } from '@burnout/core/rota';
import { useState } from 'react';
import { useSchedule } from '../../data/clock';
import { Button, Chip, Inline, Stack, Text, toast } from '../../ui';
import { DAY_KIND_GLYPHS } from '../../ui/day-kind-glyphs';
import { KindKey } from './KindKey';
import { MonthCalendar } from './MonthCalendar';
import { useScheduleSave } from './use-schedule-save';

/** Room for parental leave or a long illness. */
const LONGEST_RANGE_DAYS = 731;

/** Pick one date or a range, and then its kind. */
export function MarkDays({ today }: { today: LocalDate }) {
  const schedule = useSchedule();
  const [dates, setDates] = useState<LocalDate[]>([]);
  const { save, offer } = useScheduleSave(() => setDates([]));
  const [first = null, last = null] = [dates[0], dates[dates.length - 1]];

  const pick = (date: LocalDate) => {
    if (!first || first !== last) return setDates([date]);
    if (date === first) return setDates([]);
    const count = Math.abs(daysBetween(first, date)) + 1;
    if (count > LONGEST_RANGE_DAYS) return toast('Mark up to two years at a time.');
    setDates(datesEnding(date > first ? date : first, count));
  };
  const mark = (kind: DayKind | null) =>
    save(
      markChanges(schedule, dates, kind),
      `${counted(dates.length, 'day')} ${kind ? `marked as ${DAY_KIND_NAMES[kind].toLowerCase()}` : 'put back'}`,
    );

  const opens = (localDate: LocalDate) =>
    CHECK_IN_KINDS.map((kind) => timeInWords(windowOn({ localDate, kind }, schedule).opens)).join(' and ');
  const [title, detail] =
    !first || !last
      ? ['Tap a day to mark it', 'For a range, tap its first day and then its last.']
      : first === last
        ? [longDate(first, today), `Check-ins open at ${opens(first)}. For a range, tap its last day.`]
        : [`${dateInWords(first, today)} to ${dateInWords(last, today)}`, counted(dates.length, 'day')];
  return (
    <Stack>
      <MonthCalendar kinds={schedule} today={today} first={first} last={last} onPick={pick} />
      <Stack gap="xs" aria-live="polite">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="soft">
          {detail}
        </Text>
      </Stack>
      {first ? (
        <Inline wrap role="group" aria-label="Kind of day">
          {DAY_KINDS.map((kind) => (
            <Chip
              key={kind}
              icon={DAY_KIND_GLYPHS[kind]}
              label={DAY_KIND_NAMES[kind]}
              checked={dates.every((date) => kindOf(schedule, date) === kind)}
              onPress={() => mark(kind)}
            />
          ))}
        </Inline>
      ) : (
        <KindKey kinds={DAY_KINDS} />
      )}
      {last && dates.some((date) => markOn(schedule, date)) && (
        <Button
          kind="quiet"
          label={rotaOn(schedule, last) ? 'Back to my pattern' : 'Clear'}
          onPress={() => mark(null)}
        />
      )}
      {offer}
    </Stack>
  );
}
