import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useAccountPrompt, usePromptAnswers } from '../../data/keys/prompts';
import { useSession } from '../../data/session';
import { Button, Inline, Note, trySaving } from '../../ui';

/** Until an account from 0.1.0 has a new password, its entries stay on this device. */
export function UpgradePrompt() {
  const { navigate } = useNavigation();
  const session = useSession();
  if (session.status !== 'signedIn' || session.access !== 'upgradeDue') return null;
  return (
    <Note
      icon={KeyRound}
      title="Your journal can now be encrypted"
      text="Until you choose a new password, new entries are saved on this device only."
    >
      <Button kind="quiet" label="Choose a new password" onPress={() => navigate('Upgrade')} />
    </Note>
  );
}

const PROMPTS = {
  recoveryKey: {
    title: 'Save your recovery key',
    text: 'It opens your journal if you ever forget your password.',
    label: 'Show my key',
    screen: 'RecoveryKey',
    leave: 'leaveRecoveryKey',
  },
  passwordCheck: {
    title: 'Do you still know your password?',
    text: 'A quick try now saves trouble on a new device.',
    label: 'Try it',
    screen: 'PasswordCheck',
    leave: 'leavePasswordCheck',
  },
} as const;

/** At most one quiet question, which blocks nothing. */
export function AccountPrompt() {
  const { navigate } = useNavigation();
  const prompt = useAccountPrompt();
  const answers = usePromptAnswers();
  if (!prompt) return null;
  const { title, text, label, screen, leave } = PROMPTS[prompt];
  return (
    <Note icon={KeyRound} title={title} text={text}>
      <Inline wrap gap="l">
        <Button kind="quiet" label={label} onPress={() => navigate(screen)} />
        <Button kind="quiet" label="Another time" onPress={() => trySaving(answers[leave]())} />
      </Inline>
    </Note>
  );
}
