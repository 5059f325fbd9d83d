import {
  dateInWords,
  LONGEST_CYCLE_DAYS,
  longDate,
  NO_DAY_KINDS,
  type LocalDate,
  type Rota,
} from '@burnout/core/calendar';
import { counted, type Change } from '@burnout/core/journal';
import { cycleAsWeek, OFFICE_WEEK, ROTA_PRESETS, WEEK_DAYS, weekAsCycle } from '@burnout/core/rota';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useNow } from '../../data/clock';
import { useJournal } from '../../data/journal';
import { Button, Chip, IconButton, Inline, Note, Row, Screen, Segmented, Stack, Text } from '../../ui';
import { CycleGrid } from './CycleGrid';
import { MonthCalendar } from './MonthCalendar';
import { useScheduleSave } from './use-schedule-save';

const SHAPES = [
  { value: 'week', label: 'Usual week' },
  { value: 'rota', label: 'Rota' },
  { value: 'none', label: 'No pattern' },
] as const;
type Shape = (typeof SHAPES)[number]['value'];
const SHORTEST_CYCLE_DAYS = 2;

const shapeOf = ({ cycle }: Rota): Shape => (!cycle ? 'none' : cycle.length === WEEK_DAYS ? 'week' : 'rota');

/** Makes a pattern, or corrects the one that starts on `from`. */
export function Pattern({ route }: StaticScreenProps<{ from?: string } | undefined>) {
  const navigation = useNavigation();
  const today = useNow().localDate;
  const { rotas, days, complete } = useJournal();
  const [edited] = useState(() => rotas.find(({ localDate }) => localDate === route.params?.from));
  const [shape, setShape] = useState(edited ? shapeOf(edited) : 'week');
  const [week, setWeek] = useState(edited && shape === 'week' ? cycleAsWeek(edited) : OFFICE_WEEK);
  const [turn, setTurn] = useState(edited?.cycle || ROTA_PRESETS[0].cycle);
  const [first, setFirst] = useState(edited?.localDate ?? today);
  const [picking, setPicking] = useState(false);
  const { save, offer } = useScheduleSave(() =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('WorkAndLeave'),
  );

  const cycle = { week: weekAsCycle(week, first), rota: turn, none: '' }[shape];
  const otherDates = rotas
    .flatMap(({ localDate }) => (localDate === edited?.localDate ? [] : localDate))
    .sort();
  const next = otherDates.find((date) => date >= first);
  const removal: Change[] = edited ? [{ table: 'rotas', remove: { localDate: edited.localDate } }] : [];
  const put: Change = { table: 'rotas', put: { localDate: first, cycle } };
  const firstEntry = complete && rotas.length === 0 ? days[0]?.localDate : undefined;
  const start = (date: LocalDate) => {
    setFirst(date);
    setPicking(false);
  };

  return (
    <Screen
      title="Your pattern"
      footer={
        <Button
          kind="main"
          label="Save pattern"
          onPress={() => save([...(edited?.localDate === first ? [] : removal), put], 'Pattern saved')}
        />
      }
    >
      <Segmented
        label="Kind of pattern"
        options={rotas.length > 0 ? SHAPES : SHAPES.slice(0, 2)}
        value={shape}
        onChange={setShape}
      />
      {shape === 'week' && <CycleGrid cycle={week} today={today} onChange={setWeek} />}
      {shape === 'rota' && <RotaForm cycle={turn} first={first} today={today} onChange={setTurn} />}
      {shape === 'none' && (
        <Text>Saturday and Sunday count as days off. You can still mark single days.</Text>
      )}
      <Stack gap="s">
        <Row
          title={shape === 'rota' ? 'Its first day' : 'Starts on'}
          value={longDate(first, today)}
          expanded={picking}
          onPress={() => setPicking(!picking)}
        />
        <Text variant="small" tone="soft">
          Earlier days stay as they are.
        </Text>
        {picking && (
          <MonthCalendar kinds={NO_DAY_KINDS} today={today} first={first} last={first} onPick={start} />
        )}
        {shape === 'week' && firstEntry && firstEntry < first && (
          <Button kind="quiet" label="Start from my first entry" onPress={() => start(firstEntry)} />
        )}
      </Stack>
      {next && (
        <Note
          text={
            next === first
              ? 'It replaces the pattern that starts on that day.'
              : `It runs until your next pattern starts, on ${dateInWords(next, today)}.`
          }
        />
      )}
      {edited && (
        <Button kind="quiet" label="Delete this pattern" onPress={() => save(removal, 'Pattern deleted')} />
      )}
      {offer}
    </Screen>
  );
}

function RotaForm(props: Parameters<typeof CycleGrid>[0]) {
  const { cycle, onChange } = props;
  return (
    <Stack gap="l">
      <Inline wrap role="radiogroup" aria-label="Common rotas">
        {ROTA_PRESETS.map((preset) => (
          <Chip
            key={preset.cycle}
            radio
            label={preset.name}
            checked={preset.cycle === cycle}
            onPress={() => onChange(preset.cycle)}
          />
        ))}
      </Inline>
      <Inline spread wrap>
        <Text aria-live="polite">{`Repeats every ${counted(cycle.length, 'day')}`}</Text>
        <Inline gap="xs">
          <IconButton
            icon={Minus}
            label="One day shorter"
            repeats
            disabled={cycle.length <= SHORTEST_CYCLE_DAYS}
            onPress={() => onChange(cycle.slice(0, -1))}
          />
          <IconButton
            icon={Plus}
            label="One day longer"
            repeats
            disabled={cycle.length >= LONGEST_CYCLE_DAYS}
            onPress={() => onChange(`${cycle}O`)}
          />
          <Button
            kind="quiet"
            label="Add a week"
            disabled={cycle.length + WEEK_DAYS > LONGEST_CYCLE_DAYS}
            onPress={() => onChange(cycle + 'O'.repeat(WEEK_DAYS))}
          />
        </Inline>
      </Inline>
      <CycleGrid {...props} />
    </Stack>
  );
}
