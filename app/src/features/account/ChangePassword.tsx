import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { checkPassword, PASSWORD_HINT } from '../../data/credentials';
import { useServerAction } from '../../data/server-action';
import { useAuth } from '../../data/session';
import { Button, PasswordField, Problem, Screen, toast } from '../../ui';
import { SessionEnded } from './SessionEnded';

export function ChangePassword() {
  const navigation = useNavigation();
  const auth = useAuth();
  const [current, setCurrent] = useState('');
  const [next, setNext] = useState('');
  const change = useServerAction(async () => {
    checkPassword(current, 'currentPassword');
    await auth.changePassword(current, next);
    toast('Password changed');
    navigation.goBack();
  });
  return (
    <Screen
      title="Change password"
      subtitle="Your other devices will ask you to sign in again. Your recovery key stays the same."
    >
      <SessionEnded />
      <PasswordField
        label="Current password"
        value={current}
        onChangeText={setCurrent}
        onSubmitEditing={() => change.run()}
        error={change.errorAt('currentPassword')}
      />
      <PasswordField
        isNew
        label="New password"
        hint={PASSWORD_HINT}
        value={next}
        onChangeText={setNext}
        onSubmitEditing={() => change.run()}
        error={change.errorAt('newPassword')}
      />
      <Problem text={change.errorAt()} />
      <Button kind="main" label="Change password" busy={change.busy} onPress={() => change.run()} />
    </Screen>
  );
}
