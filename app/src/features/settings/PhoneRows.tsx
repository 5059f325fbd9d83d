import { hasHealth } from '@burnout/core/health';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useFromJournal } from '../../data/journal';
import { useAppLock } from '../../data/phone/app-lock';
import { useHealthStatus } from '../../data/phone/health';
import { useReminderSummary } from '../../data/phone/reminders';
import { deviceLock } from '../../platform/app-lock';
import { healthStore } from '../../platform/health';
import { Row } from '../../ui';

export function RemindersRow() {
  const { navigate } = useNavigation();
  return (
    <Row icon={Bell} title="Reminders" value={useReminderSummary()} onPress={() => navigate('Reminders')} />
  );
}

export function HealthRow() {
  const { navigate } = useNavigation();
  const status = useHealthStatus();
  // A browser cannot link, so its screen is worth opening only to remove what a phone has added.
  const opens = useFromJournal(({ days }) => !!healthStore || days.some(hasHealth));
  return (
    status && (
      <Row
        icon={HeartPulse}
        title="Health link"
        detail={opens ? undefined : 'Set in the phone app'}
        value={status}
        onPress={opens ? () => navigate('Health') : undefined}
      />
    )
  );
}

export function AppLockRow() {
  const { navigate } = useNavigation();
  const value = useAppLock().value ? 'On' : 'Off';
  return (
    deviceLock && (
      <Row icon={LockKeyhole} title="App lock" value={value} onPress={() => navigate('AppLock')} />
    )
  );
}
