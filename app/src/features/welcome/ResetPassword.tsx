import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { checkPassword, PASSWORD_HINT } from '../../data/credentials';
import { useServerAction } from '../../data/server-action';
import { useAuth } from '../../data/session';
import { Button, PasswordField, Problem, Screen, toast } from '../../ui';

/** The link opens in a browser. Its token is in the fragment, which no server or proxy is sent. */
function tokenOfLink(): string {
  return (Platform.OS === 'web' && new URLSearchParams(location.hash.slice(1)).get('token')) || '';
}

export function ResetPassword() {
  const navigation = useNavigation();
  const auth = useAuth();
  const [token] = useState(tokenOfLink);
  const [password, setPassword] = useState('');
  const reset = useServerAction(async () => {
    checkPassword(password);
    await auth.resetPassword(token, password);
    toast('Password changed. Sign in with the new one.');
    navigation.goBack();
  });
  const fieldError = reset.errorAt('password');
  return (
    <Screen
      title="Choose a new password"
      subtitle="Your entries stay as they are. Every device will ask you to sign in again."
    >
      <PasswordField
        isNew
        label="New password"
        hint={PASSWORD_HINT}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => reset.run()}
        error={fieldError}
      />
      {!token && <Problem text="This link is incomplete. Open the whole link, or ask for a new one." />}
      {!fieldError && <Problem text={reset.error?.message} />}
      <Button
        kind="main"
        label="Change password"
        disabled={!token}
        busy={reset.busy}
        onPress={() => reset.run()}
      />
    </Screen>
  );
}
