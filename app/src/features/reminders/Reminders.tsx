import { CHECK_IN_KINDS, timeInWords, type CheckInKind, type ClockTime } from '@burnout/core/calendar';
import { REMINDER_SETTING } from '@burnout/core/reminders';
import { View } from 'react-native';
import { useJournal } from '../../data/journal';
import { allowReminders } from '../../data/phone/reminders';
import { useSettingsStore } from '../../data/settings';
import { webPush } from '../../platform/web-push';
import { Screen, Text, toast, trySaving } from '../../ui';
import { PermissionNote } from './PermissionNote';
import { ReminderControl } from './ReminderControl';
import { RotaReminders } from './RotaReminders';
import { ThisBrowser } from './ThisBrowser';

export function Reminders() {
  const { settings } = useJournal();
  const store = useSettingsStore();
  const timeOf = (kind: CheckInKind) => settings[REMINDER_SETTING[kind]];

  const save = async (kind: CheckInKind, time: ClockTime | null) => {
    if (time && !(await allowReminders())) return;
    const saved = await trySaving(store.change({ [REMINDER_SETTING[kind]]: time }));
    if (saved && time) toast(`Reminder set for ${timeInWords(time)}`);
  };
  return (
    <Screen title="Reminders">
      <Text>
        One quiet notification for each check-in, skipped when you’ve already done it. It never shows a score.
      </Text>
      {webPush ? <ThisBrowser /> : <PermissionNote anySaved={CHECK_IN_KINDS.some(timeOf)} />}
      <View>
        {CHECK_IN_KINDS.map((kind) => (
          <ReminderControl key={kind} kind={kind} time={timeOf(kind)} onChange={(time) => save(kind, time)} />
        ))}
      </View>
      <RotaReminders />
    </Screen>
  );
}
