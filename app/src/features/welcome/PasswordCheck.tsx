import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ApiError } from '../../data/api';
import { checkPassword } from '../../data/credentials';
import { usePromptAnswers } from '../../data/keys/prompts';
import { useServerAction } from '../../data/server-action';
import { useAuth, useSession } from '../../data/session';
import { Button, PasswordField, Problem, Screen, Stack, Text, toast } from '../../ui';
import { ForgotPassword } from './ForgotPassword';

export function PasswordCheck() {
  const navigation = useNavigation();
  const auth = useAuth();
  const session = useSession();
  const { leavePasswordCheck } = usePromptAnswers();
  const [password, setPassword] = useState('');
  const [forgot, setForgot] = useState(false);
  const check = useServerAction(async () => {
    checkPassword(password);
    if (!(await auth.verifyPassword(password)))
      throw new ApiError('wrong_password', "That isn't it. Try again, or choose a new one.", 'password');
    await leavePasswordCheck();
    toast("That's the one");
    navigation.goBack();
  });
  return (
    <Screen title="Do you still know your password?">
      <Text>If not, now is the easy time to replace it: this device still has your journal.</Text>
      <PasswordField
        label="Password"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => check.run()}
        error={check.errorAt('password')}
      />
      <Problem text={check.errorAt()} />
      <Stack gap="xs">
        <Button kind="main" label="Check it" busy={check.busy} onPress={() => check.run()} />
        <Button kind="quiet" label="I've forgotten it" onPress={() => setForgot(true)} />
      </Stack>
      {forgot && session.status === 'signedIn' && (
        <ForgotPassword email={session.email} onClose={() => setForgot(false)} />
      )}
    </Screen>
  );
}
