import {
  hasNights,
  lateStartOf,
  timeInWords,
  windowInWords,
  windowOf,
  type CheckInKind,
  type ClockTime,
} from '@burnout/core/calendar';
import {
  canRing,
  NIGHT_REMINDER_SETTING,
  nightReminderTime,
  reminderTimeProblem,
} from '@burnout/core/reminders';
import { useState } from 'react';
import { useJournal } from '../../data/journal';
import { useSettingsStore } from '../../data/settings';
import { Section, SwitchRow, toast, trySaving } from '../../ui';
import { ReminderTime } from './ReminderTime';

const NIGHT_NAMES = { evening: 'Before bed', morning: 'On waking' };

/** How the reminders that are on follow nights, leave and sickness. */
export function RotaReminders() {
  const journal = useJournal();
  const { settings } = journal;
  const store = useSettingsStore();
  const ringing = (['evening', 'morning'] as const).filter((kind) => canRing(kind, settings));
  if (ringing.length === 0) return null;
  return (
    <>
      {hasNights(journal) && lateStartOf(settings) !== settings.dayStart && (
        <Section title="After a night shift">
          {ringing.map((kind) => (
            <NightTime key={kind} kind={kind} />
          ))}
        </Section>
      )}
      <SwitchRow
        title="Remind me on leave and sick days"
        checked={settings.remindWhenAway}
        onChange={(remindWhenAway) => trySaving(store.change({ remindWhenAway }))}
      />
    </>
  );
}

function NightTime({ kind }: { kind: CheckInKind }) {
  const { settings } = useJournal();
  const store = useSettingsStore();
  const [refused, setRefused] = useState(false);
  const lateStart = lateStartOf(settings);
  const choose = async (time: ClockTime | null) => {
    const fits = !time || !reminderTimeProblem(kind, time, lateStart);
    setRefused(!fits);
    if (time && fits && (await trySaving(store.change({ [NIGHT_REMINDER_SETTING[kind]]: time }))))
      toast(`Reminder set for ${timeInWords(time)}`);
  };
  return (
    <ReminderTime
      label={NIGHT_NAMES[kind]}
      value={nightReminderTime(kind, settings)}
      error={refused ? `Choose a time from ${windowInWords(windowOf(kind, lateStart))}.` : null}
      onChange={choose}
    />
  );
}
