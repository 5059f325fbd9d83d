import { windowInWords, windowOf, type CheckInKind, type ClockTime } from '@burnout/core/calendar';
import { reminderTimeProblem, suggestedReminderTime } from '@burnout/core/reminders';
import { useState } from 'react';
import { View } from 'react-native';
import { useJournal } from '../../data/journal';
import { useNotificationPermission } from '../../data/phone/reminders';
import { SwitchRow } from '../../ui';
import { ReminderTime } from './ReminderTime';

const NAMES = { morning: 'Morning', evening: 'Evening' };

interface Props {
  kind: CheckInKind;
  /** Null is off. */
  time: ClockTime | null;
  /** Called only with a time that can ring, or with null for off. */
  onChange: (time: ClockTime | null) => void;
  /** Called when the time that was entered cannot be read or cannot ring. */
  onRefuse?: () => void;
  /** Names its window only when a time falls outside it. */
  brief?: boolean;
}

export function ReminderControl({ kind, time, onChange, onRefuse, brief }: Props) {
  const { dayStart } = useJournal().settings;
  const denied = useNotificationPermission()?.status === 'denied';
  const [refused, setRefused] = useState<ClockTime | null>(null);
  // Switching off and on again brings back the time that was chosen.
  const [kept, setKept] = useState<ClockTime | null>(null);
  const problemWith = (at: ClockTime | null) => at && reminderTimeProblem(kind, at, dayStart);

  const choose = (chosen: ClockTime | null) => {
    setRefused(problemWith(chosen) ? chosen : null);
    if (chosen && !problemWith(chosen)) onChange(chosen);
    else onRefuse?.();
  };
  const toggle = (on: boolean) => {
    setRefused(null);
    setKept(problemWith(time) ? null : time);
    onChange(on ? (kept ?? suggestedReminderTime(kind, dayStart)) : null);
  };

  const on = time !== null && !denied;
  return (
    <View>
      <SwitchRow
        title={`${NAMES[kind]} reminder`}
        detail={brief ? undefined : `Any time from ${windowInWords(windowOf(kind, dayStart))}`}
        checked={on}
        disabled={denied}
        onChange={toggle}
      />
      {on && (
        <ReminderTime
          label={`${NAMES[kind]} time`}
          value={time}
          error={problemWith(refused ?? time)}
          onChange={choose}
        />
      )}
    </View>
  );
}
