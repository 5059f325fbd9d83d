import { CHECK_IN_KINDS, type CheckInKind, type ClockTime } from '@burnout/core/calendar';
import { REMINDER_SETTING, suggestedReminderTime } from '@burnout/core/reminders';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useBrowserRinging } from '../../data/browser-ringing';
import { useJournal } from '../../data/journal';
import { allowReminders, useNotificationPermission } from '../../data/phone/reminders';
import { useServerAction } from '../../data/server-action';
import { useSettingsStore } from '../../data/settings';
import { webPush } from '../../platform/web-push';
import { Button, Problem, Stack, toast, trySaving } from '../../ui';
import { addToCalendar } from './calendar';
import { ObstacleNote } from './ObstacleNote';
import { PermissionNote } from './PermissionNote';
import { ReminderControl } from './ReminderControl';

export function RemindersStep({ onDone }: { onDone: () => void }) {
  // Times picked under another day start may lie outside the new windows.
  return <Times key={useJournal().settings.dayStart} onDone={onDone} />;
}

function Times({ onDone }: { onDone: () => void }) {
  const { navigate } = useNavigation();
  const journal = useJournal();
  const { settings } = journal;
  const store = useSettingsStore();
  const denied = useNotificationPermission()?.status === 'denied';
  const browser = useBrowserRinging();
  const [picked, setPicked] = useState<Partial<Record<CheckInKind, ClockTime | null>>>({});
  const [refused, setRefused] = useState({ morning: false, evening: false });
  const [pushFailure, setPushFailure] = useState<string>();
  const byCalendar = browser.obstacle ?? pushFailure;

  const anySaved = settings.morningReminder ?? settings.eveningReminder;
  const offered = (kind: CheckInKind) =>
    anySaved ? settings[REMINDER_SETTING[kind]] : suggestedReminderTime(kind, settings.dayStart);
  const times = { morning: offered('morning'), evening: offered('evening'), ...picked };
  const chosen = { morningReminder: times.morning, eveningReminder: times.evening };

  const choose = (kind: CheckInKind, time: ClockTime | null) => {
    setPicked((others) => ({ ...others, [kind]: time }));
    setRefused((others) => ({ ...others, [kind]: false }));
  };
  /** Resolves to whether something will now ring at the chosen times. They are saved only then. */
  const arrangeRinging = async () => {
    if (!(times.morning ?? times.evening) || browser.on) return true;
    if (!webPush) return allowReminders();
    if (byCalendar) return addToCalendar({ ...journal, settings: { ...settings, ...chosen } });
    const on = await browser.turnOn().catch((error: Error) => setPushFailure(error.message));
    if (on === false && webPush.access() === 'default') toast('To get reminders, allow notifications');
    return !!on;
  };
  const saving = useServerAction(async (arranging: Promise<boolean>) => {
    if ((await arranging) && (await trySaving(store.change(chosen)))) onDone();
  });
  const save = () => {
    // In a browser, pressing the button also ends typing. If that refused a time, the step stays open to show why.
    if (webPush && (refused.morning || refused.evening)) return;
    // Started here, since a browser asks for permission only within a tap.
    saving.run(arrangeRinging());
  };

  return (
    <>
      <Stack>
        <View>
          {CHECK_IN_KINDS.map((kind) => (
            <ReminderControl
              key={kind}
              brief
              kind={kind}
              time={times[kind]}
              onChange={(time) => choose(kind, time)}
              onRefuse={() => setRefused((others) => ({ ...others, [kind]: true }))}
            />
          ))}
        </View>
        <Button kind="quiet" label="I work shifts or nights" onPress={() => navigate('DayStart')} />
        <PermissionNote anySaved={false} />
        {browser.obstacle ? <ObstacleNote obstacle={browser.obstacle} /> : <Problem text={pushFailure} />}
      </Stack>
      <Stack gap="s">
        {!denied && (
          <Button
            kind="main"
            label={byCalendar ? 'Add to my calendar' : 'Save reminders'}
            busy={saving.busy}
            onPress={save}
          />
        )}
        <Button
          kind={denied ? 'main' : 'plain'}
          label={denied ? 'Continue without reminders' : 'Skip'}
          onPress={onDone}
        />
      </Stack>
    </>
  );
}
