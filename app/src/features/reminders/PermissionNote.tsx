import BellOff from 'lucide-react-native/icons/bell-off';
import { allowReminders, useNotificationPermission } from '../../data/phone/reminders';
import { notifications } from '../../platform/notifications';
import { Button, Note } from '../../ui';

/** Says which permission a phone still needs for reminders to ring on time, and offers it. */
export function PermissionNote({ anySaved }: { anySaved: boolean }) {
  const permission = useNotificationPermission();
  if (!notifications) return null;
  if (permission?.status === 'denied') {
    return (
      <Note icon={BellOff} text="Notifications are off for this app, so reminders can’t ring.">
        <Button kind="quiet" label="Turn on in system settings" onPress={notifications.openSettings} />
      </Note>
    );
  }
  if (!anySaved || !permission) return null;
  if (permission.status === 'unasked') {
    return (
      <Note icon={BellOff} text="These times are saved, but this phone needs your permission to ring.">
        <Button kind="quiet" label="Allow notifications" onPress={allowReminders} />
      </Note>
    );
  }
  if (permission.onTime) return null;
  return (
    <Note text="Android may hold a reminder back for an hour or more, unless you allow “Alarms & reminders”.">
      <Button kind="quiet" label="Let reminders ring on time" onPress={notifications.openAlarmSettings} />
    </Note>
  );
}
