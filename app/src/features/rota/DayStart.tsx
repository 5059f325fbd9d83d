import {
  CHECK_IN_KINDS,
  CHECK_IN_NAMES,
  DEFAULT_DAY_START,
  hasNights,
  timeInWords,
  windowInWords,
  windowOf,
  type ClockTime,
} from '@burnout/core/calendar';
import type { Settings } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import { useJournal } from '../../data/journal';
import { useHasReminderOutsideWindow } from '../../data/phone/reminders';
import {
  Button,
  CHECK_IN_GLYPHS,
  Chip,
  Inline,
  Note,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  TimeField,
} from '../../ui';
import { AfterNights } from './AfterNights';
import { useScheduleSave } from './use-schedule-save';

const PRESETS = [
  { name: 'Days', time: DEFAULT_DAY_START },
  { name: 'Early shifts', time: '02:00' },
  { name: 'Late shifts', time: '08:00' },
  { name: 'Nights', time: '15:00' },
];

export function DayStart() {
  const { navigate } = useNavigation();
  const outsideWindow = useHasReminderOutsideWindow();
  const journal = useJournal();
  const { settings } = journal;
  const { save, offer } = useScheduleSave();
  const change = (part: Partial<Settings>, done: string) =>
    save([{ table: 'settings', put: { ...settings, ...part } }], done);
  const choose = (dayStart: ClockTime | null) => {
    if (!dayStart || dayStart === settings.dayStart) return;
    void change({ dayStart }, `Your day now starts at ${timeInWords(dayStart)}`);
  };
  return (
    <Screen title="Day start">
      <Text>
        Pick a time when you are usually asleep, a little before you wake. Both check-ins move with it, so a
        whole shift falls on one date. Entries that you have already made stay where they are.
      </Text>
      <Stack>
        <Inline wrap>
          {PRESETS.map(({ name, time }) => (
            <Chip
              key={name}
              label={`${name}, ${timeInWords(time)}`}
              checked={time === settings.dayStart}
              onPress={() => choose(time)}
            />
          ))}
        </Inline>
        <TimeField label="My day starts at" value={settings.dayStart} onChange={choose} />
        <Button kind="quiet" label="My shifts change: set a rota" onPress={() => navigate('WorkAndLeave')} />
      </Stack>
      {outsideWindow && (
        <Note
          problem
          text="A reminder is now outside its check-in’s window, and won’t ring until you move it."
        >
          <Button kind="quiet" label="Change reminders" onPress={() => navigate('Reminders')} />
        </Note>
      )}
      <Section title="Your check-in windows" rows>
        {CHECK_IN_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={CHECK_IN_GLYPHS[kind]}
            title={CHECK_IN_NAMES[kind]}
            detail={windowInWords(windowOf(kind, settings.dayStart))}
          />
        ))}
      </Section>
      {hasNights(journal) && (
        <AfterNights
          onChange={(startAfterNight) =>
            change({ startAfterNight }, `After a night, your day starts at ${timeInWords(startAfterNight)}`)
          }
        />
      )}
      {offer}
    </Screen>
  );
}
