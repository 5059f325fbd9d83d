import BellOff from 'lucide-react-native/icons/bell-off';
import Share from 'lucide-react-native/icons/share';
import type { Obstacle } from '../../data/browser-ringing';
import { Note } from '../../ui';

const REASONS = {
  denied: 'Notifications are blocked. Allow them in this site’s settings, or use your calendar.',
  insecure: 'This address needs HTTPS to ring. Your calendar can ring instead.',
  absent: 'This browser can’t ring. Your calendar can.',
  serverOff: 'This server doesn’t send reminders. Your calendar can.',
};

export function ObstacleNote({ obstacle }: { obstacle: Obstacle }) {
  return obstacle === 'needsInstall' ? (
    <Note
      icon={Share}
      title="Reminders ring from your Home Screen"
      text={
        '1. Tap Share, then Add to Home Screen.\n2. Open the app there, and sign in.\n3. Turn reminders on in Settings.'
      }
    />
  ) : (
    <Note icon={BellOff} text={REASONS[obstacle]} />
  );
}
