import {
  addDays,
  DAY_KIND_NAMES,
  datesEnding,
  formatDate,
  kindOf,
  longDate,
  type DayKinds,
  type LocalDate,
} from '@burnout/core/calendar';
import { useState } from 'react';
import { Pager, Stack } from '../../ui';
import { columnOf, DayCell, DayGrid } from './DayGrid';

interface Props {
  kinds: DayKinds;
  today: LocalDate;
  /** The picked dates, both included. It opens on the month of the first. */
  first: LocalDate | null;
  last: LocalDate | null;
  onPick: (date: LocalDate) => void;
}

const monthOf = (date: LocalDate): LocalDate => `${date.slice(0, 8)}01`;

/** A month of dates, each with its kind. */
export function MonthCalendar({ kinds, today, first, last, onPick }: Props) {
  const [month, setMonth] = useState(monthOf(first ?? today));
  const next = monthOf(addDays(month, 31));
  const end = addDays(next, -1);
  const title = formatDate(month, 'monthYear');
  return (
    <Stack gap="xs">
      <Pager
        title={title}
        back={{
          label: 'Month before',
          disabled: false,
          onPress: () => setMonth(monthOf(addDays(month, -1))),
        }}
        forward={{ label: 'Month after', disabled: false, onPress: () => setMonth(next) }}
      />
      <DayGrid label={title} firstColumn={columnOf(month)}>
        {datesEnding(end, Number(end.slice(8))).map((date) => {
          const kind = kindOf(kinds, date);
          const words = [longDate(date, today), date === today && 'today', kind && DAY_KIND_NAMES[kind]];
          return (
            <DayCell
              key={date}
              date={date}
              kind={kind}
              spoken={words.filter(Boolean).join(', ')}
              picked={!!first && !!last && first <= date && date <= last}
              isToday={date === today}
              onPress={() => onPick(date)}
            />
          );
        })}
      </DayGrid>
    </Stack>
  );
}
