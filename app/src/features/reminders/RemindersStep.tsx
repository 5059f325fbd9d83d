import { CHECK_IN_KINDS, type CheckInKind, type ClockTime } from '@burnout/core/calendar';
import { REMINDER_SETTING, suggestedReminderTime } from '@burnout/core/reminders';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useJournal } from '../../data/journal';
import { allowReminders, useNotificationPermission } from '../../data/phone/reminders';
import { useSettingsStore } from '../../data/settings';
import { notifications } from '../../platform/notifications';
import { Button, Stack, Text, trySaving } from '../../ui';
import { PermissionNote } from './PermissionNote';
import { ReminderControl } from './ReminderControl';

export function RemindersStep({ onDone }: { onDone: () => void }) {
  // Times picked under another day start may lie outside the new windows.
  return <Times key={useJournal().settings.dayStart} onDone={onDone} />;
}

function Times({ onDone }: { onDone: () => void }) {
  const { navigate } = useNavigation();
  const { settings } = useJournal();
  const store = useSettingsStore();
  const denied = useNotificationPermission()?.status === 'denied';
  const [picked, setPicked] = useState<Partial<Record<CheckInKind, ClockTime | null>>>({});
  const [refused, setRefused] = useState({ morning: false, evening: false });

  const anySaved = settings.morningReminder ?? settings.eveningReminder;
  const offered = (kind: CheckInKind) =>
    anySaved ? settings[REMINDER_SETTING[kind]] : suggestedReminderTime(kind, settings.dayStart);
  const times = { morning: offered('morning'), evening: offered('evening'), ...picked };

  const choose = (kind: CheckInKind, time: ClockTime | null) => {
    setPicked((others) => ({ ...others, [kind]: time }));
    setRefused((others) => ({ ...others, [kind]: false }));
  };
  const save = async () => {
    // A browser ends typing as the button is pressed, and the reason beside the field must not be left behind.
    if (!notifications && (refused.morning || refused.evening)) return;
    if ((times.morning ?? times.evening) && !(await allowReminders())) return;
    if (await trySaving(store.change({ morningReminder: times.morning, eveningReminder: times.evening })))
      onDone();
  };

  return (
    <>
      <Text>You check in twice a day. A reminder nudges you, unless you’ve already done it.</Text>
      <Stack>
        {CHECK_IN_KINDS.map((kind) => (
          <ReminderControl
            key={kind}
            kind={kind}
            time={times[kind]}
            onChange={(time) => choose(kind, time)}
            onRefuse={() => setRefused((others) => ({ ...others, [kind]: true }))}
          />
        ))}
        <Button kind="quiet" label="I work shifts or nights" onPress={() => navigate('DayStart')} />
        <PermissionNote anySaved={false} />
      </Stack>
      <Stack gap="s">
        {!denied && <Button kind="main" label="Save reminders" onPress={save} />}
        <Button
          kind={denied ? 'main' : 'plain'}
          label={denied ? 'Continue without reminders' : 'Skip'}
          onPress={onDone}
        />
      </Stack>
    </>
  );
}
