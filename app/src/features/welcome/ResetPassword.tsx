import { useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { Platform } from 'react-native';
import { hasCode } from '../../data/api';
import { PASSWORD_HINT } from '../../data/credentials';
import { useServerAction } from '../../data/server-action';
import { useAuth, useSession } from '../../data/session';
import { Button, Empty, PasswordField, Problem, Screen, Text, toast } from '../../ui';
import { EarlierEntries } from './EarlierEntries';
import { LockedOut } from './LockedOut';

/** The link opens in a browser. Its token and address are in the fragment, which no server or proxy is sent. */
function readLink() {
  const parts = new URLSearchParams(Platform.OS === 'web' ? location.hash.slice(1) : '');
  return { token: parts.get('token') ?? '', email: parts.get('email') ?? '' };
}

export function ResetPassword() {
  const navigation = useNavigation();
  const auth = useAuth();
  const session = useSession();
  const [{ token, email }] = useState(readLink);
  const [password, setPassword] = useState('');
  const [asking, setAsking] = useState<'unlock' | 'earlierEntries' | null>(null);
  // A first sign-in has replaced these screens by the time that it is done.
  const leave = () => navigation.canGoBack() && navigation.goBack();
  const reset = useServerAction(async () => {
    await auth.resetPassword(email, token, password);
    // The link is spent, and the screens that follow a sign-in must not open on it.
    history.replaceState(history.state, '', '/app/today');
    // Signing in would clear someone else's journal from this device.
    const someoneElse = session.status === 'signedIn' && session.email !== email;
    try {
      if (!someoneElse) await auth.signIn(email, password, { by: 'reset' });
      toast('Password changed');
    } catch (error) {
      if (hasCode(error, 'journal_locked')) return setAsking('unlock');
      if (hasCode(error, 'earlier_entries')) return setAsking('earlierEntries');
      toast('Password changed. Sign in with the new one.');
    }
    leave();
  });
  if (!token || !email) {
    return (
      <Screen title="Choose a new password">
        <Empty
          icon={Unlink}
          title="This link is incomplete"
          text="Open the whole link, or ask for a new one."
        />
      </Screen>
    );
  }
  const dialog = { email, password, onSignedIn: leave, onCancel: leave };
  const fieldError = reset.errorAt('password');
  return (
    <Screen title="Choose a new password" subtitle={email}>
      <Text>
        Pick one that you have never used here. Nothing is erased, and your other devices will ask you to sign
        in again.
      </Text>
      <PasswordField
        isNew
        label="New password"
        hint={PASSWORD_HINT}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => reset.run()}
        error={fieldError}
      />

      {!fieldError && <Problem text={reset.error?.message} />}
      <Button
        kind="main"
        label="Change password"

        busy={reset.busy}
        onPress={() => reset.run()}
      />
      {asking === 'unlock' && <LockedOut {...dialog} />}
      {asking === 'earlierEntries' && <EarlierEntries {...dialog} />}
    </Screen>
  );
}
