import {
  addDays,
  DAY_KIND_NAMES,
  longDate,
  nameOfWeekday,
  ROTA_LETTERS,
  type LocalDate,
  type RotaLetter,
} from '@burnout/core/calendar';
import { range } from 'es-toolkit/math';
import { Stack, Text } from '../../ui';
import { columnOf, DayCell, DayGrid, weekdaysInOrder } from './DayGrid';
import { KindKey } from './KindKey';

const NEXT_LETTER = { W: 'N', N: 'O', O: 'W' } as const;

interface Props {
  cycle: string;
  /** The date of a rota's first day. Without one, the cycle is a usual week from Monday. */
  first?: LocalDate;
  today: LocalDate;
  onChange: (cycle: string) => void;
}

/** One turn of a pattern, in which a tap changes a day. */
export function CycleGrid({ cycle, first, today, onChange }: Props) {
  return (
    <Stack>
      <Text variant="small" tone="soft">
        Tap a day to change it. A night goes on the day that it starts.
      </Text>
      <DayGrid label="Days of the pattern" firstColumn={first ? columnOf(first) : 0}>
        {(first ? range(cycle.length) : weekdaysInOrder()).map((index) => {
          const letter = cycle[index] as RotaLetter;
          const kind = ROTA_LETTERS[letter];
          const date = first && addDays(first, index);
          return (
            <DayCell
              key={index}
              date={date}
              kind={kind}
              spoken={`${date ? longDate(date, today) : nameOfWeekday(index)}, ${DAY_KIND_NAMES[kind]}`}
              onPress={() => onChange(cycle.slice(0, index) + NEXT_LETTER[letter] + cycle.slice(index + 1))}
            />
          );
        })}
      </DayGrid>
      <KindKey kinds={Object.values(ROTA_LETTERS)} />
    </Stack>
  );
}
