import { CHECK_IN_KINDS } from '@burnout/core/calendar';
import { canRing, suggestedReminderTime } from '@burnout/core/reminders';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Download from 'lucide-react-native/icons/download';
import { useBrowserRinging } from '../../data/browser-ringing';
import { useObservable } from '../../data/context';
import { useJournal } from '../../data/journal';
import { useServerAction } from '../../data/server-action';
import { useSettingsStore } from '../../data/settings';
import { installOffer } from '../../platform/install';
import { Button, Inline, Problem, Stack, SwitchRow, Text, toast, trySaving } from '../../ui';
import { addToCalendar } from './calendar';
import { ObstacleNote } from './ObstacleNote';

/** The times belong to the account. Whether they ring is each browser's own choice. */
export function ThisBrowser() {
  const journal = useJournal();
  const { settings } = journal;
  const store = useSettingsStore();
  const { on, obstacle, turnOn, turnOff, sendTest } = useBrowserRinging();
  const { install } = useObservable(installOffer);
  const hasTimes = CHECK_IN_KINDS.some((kind) => canRing(kind, settings));

  const change = useServerAction(async (turningOn: Promise<boolean> | null) => {
    if (!turningOn) return turnOff();
    if (!(await turningOn) || hasTimes) return;
    const morningReminder = suggestedReminderTime('morning', settings.dayStart);
    const eveningReminder = suggestedReminderTime('evening', settings.dayStart);
    await trySaving(store.change({ morningReminder, eveningReminder }));
  });
  const test = useServerAction(async () => {
    await sendTest();
    toast('Sent. If nothing shows, check Do Not Disturb.');
  });
  const toggle = (next: boolean) => {
    test.reset();
    // Started here, since a browser asks for permission only within a tap.
    if (!change.busy) change.run(next ? turnOn() : null);
  };

  const offersCalendar = hasTimes && !on && (obstacle ?? change.error);
  return (
    <Stack>
      {obstacle ? (
        <ObstacleNote obstacle={obstacle} />
      ) : (
        <SwitchRow
          title="Ring in this browser"
          detail={change.busy ? 'One moment…' : 'Even with the page closed. The server learns the times.'}
          checked={on}
          onChange={toggle}
        />
      )}
      <Problem text={(change.error ?? test.error)?.message} />
      {obstacle && !hasTimes && (
        <Text variant="small" tone="soft">
          Turn on a reminder below, and you can add it to your calendar.
        </Text>
      )}
      {(on || offersCalendar || install) && (
        <Inline wrap>
          {on && <Button icon={BellRing} label="Send a test" busy={test.busy} onPress={() => test.run()} />}
          {offersCalendar && (
            <Button icon={CalendarPlus} label="Add to my calendar" onPress={() => addToCalendar(journal)} />
          )}
          {install && <Button icon={Download} label="Install the app" onPress={install} />}
        </Inline>
      )}
      {offersCalendar && (
        <Text variant="small" tone="soft">
          A calendar rings even when you’ve checked in, and anyone who shares it can see it. Add the file
          again after changing your times or rota.
        </Text>
      )}
    </Stack>
  );
}
