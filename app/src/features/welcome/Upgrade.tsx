import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ApiError, hasCode } from '../../data/api';
import { checkEmail, checkPassword, PASSWORD_HINT } from '../../data/credentials';
import { useServerAction } from '../../data/server-action';
import { useAuth, useSession } from '../../data/session';
import { Button, Field, Note, PasswordField, Problem, Screen, Stack, Text } from '../../ui';
import { ForgotPassword } from './ForgotPassword';

/** For an account from 0.1.0. This is the one screen that sends a password as it was typed. */
export function Upgrade() {
  const navigation = useNavigation();
  const auth = useAuth();
  const session = useSession();
  const here = session.status === 'signedIn' ? session : null;
  const [email, setEmail] = useState(here?.email ?? auth.lastEmail());
  const [old, setOld] = useState('');
  const [next, setNext] = useState('');
  const [forgot, setForgot] = useState(false);
  const upgrade = useServerAction(async () => {
    checkEmail(email);
    checkPassword(old, 'oldPassword');
    await auth.upgrade(email, old, next).catch((error: unknown) => {
      if (!hasCode(error, 'invalid_credentials')) throw error;
      const message = "That isn't the old password of this account, or it has already been replaced.";
      throw new ApiError('invalid_credentials', message, 'oldPassword');
    });
  });
  const submit = () => upgrade.run();

  // Someone whose password already works must not be asked to type it here.
  const upgraded = here?.access === 'open' && !here.expired;
  useEffect(() => {
    if (upgraded) navigation.dispatch(StackActions.popToTop());
  }, [upgraded, navigation]);

  if (upgraded) return null;
  return (
    <Screen title="Choose a new password" subtitle={here?.email}>
      <Stack>
        <Text>
          Your journal can now be encrypted, so that only you can read it. That needs a password which the
          server has never seen.
        </Text>
        <Text>Your old password is sent one last time, to show that this is you. Your entries all stay.</Text>
      </Stack>
      {here?.expired && (
        <Note title="Chosen a new one already?" text="Then sign in with it instead, and don't type it here.">
          <Button kind="quiet" label="Sign in again" onPress={() => navigation.navigate('SignInAgain')} />
        </Note>
      )}
      <Stack gap="l">
        {!here && (
          <Field
            label="Email"
            value={email}
            onChangeText={setEmail}
            error={upgrade.errorAt('email')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <PasswordField
          label="Old password"
          value={old}
          onChangeText={setOld}
          onSubmitEditing={submit}
          error={upgrade.errorAt('oldPassword')}
        />
        <PasswordField
          isNew
          label="New password"
          hint={PASSWORD_HINT}
          value={next}
          onChangeText={setNext}
          onSubmitEditing={submit}
          error={upgrade.errorAt('newPassword')}
        />
        <Problem text={upgrade.errorAt() ?? (here && upgrade.errorAt('email'))} />
        <Stack gap="xs">
          <Button kind="main" label="Encrypt my journal" busy={upgrade.busy} onPress={submit} />
          <Button kind="quiet" label="Forgot your old password?" onPress={() => setForgot(true)} />
        </Stack>
      </Stack>
      {forgot && <ForgotPassword email={email} onClose={() => setForgot(false)} />}
    </Screen>
  );
}
