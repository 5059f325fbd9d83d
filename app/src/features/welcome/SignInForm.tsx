import { useRef, useState, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';
import { ApiError, hasCode } from '../../data/api';
import { checkEmail, checkNewPassword, checkPassword, PASSWORD_HINT } from '../../data/credentials';
import { useServerAction } from '../../data/server-action';
import { useAuth, useServerConfig } from '../../data/session';
import { Button, Field, PasswordField, Problem, Stack, toast } from '../../ui';
import { EarlierEntries } from './EarlierEntries';
import { ForgotPassword } from './ForgotPassword';
import { LockedOut } from './LockedOut';
import { NewAccount } from './NewAccount';
import { UpgradeOffer } from './UpgradeOffer';

interface Props {
  /** An address without an account leads to a new one. */
  offersAccount?: boolean;
  /** Whose journal is on this device. */
  knownEmail?: string;
  onSignedIn?: () => void;
}

/** One form for new and returning people. */
export function SignInForm({ offersAccount, knownEmail = '', onSignedIn }: Props) {
  const auth = useAuth();
  const config = useServerConfig();
  const [email, setEmail] = useState(knownEmail);
  const [password, setPassword] = useState('');
  const [asking, setAsking] = useState<'create' | 'reset' | 'unlock' | 'earlierEntries' | null>(null);
  const passwordField = useRef<ComponentRef<typeof TextInput>>(null);
  const someoneElse = knownEmail && email.trim().toLowerCase() !== knownEmail;

  const signIn = useServerAction(async () => {
    checkEmail(email);
    checkPassword(password);
    try {
      await auth.signIn(email, password);
      onSignedIn?.();
    } catch (error) {
      const code = error instanceof ApiError && error.code;
      if (code === 'unreachable' || code === 'unavailable') toast("Can't sign in right now");
      if (code === 'journal_locked') return setAsking('unlock');
      if (code === 'earlier_entries') return setAsking('earlierEntries');
      // A server that others can reach never says whether an address has an account, so any refusal may be a newcomer.
      const server = code === 'invalid_credentials' ? (await config.refetch()).data : undefined;
      const maybeNew = server?.mail || server?.invitationNeeded;
      if (!offersAccount || !(code === 'unknown_account' || maybeNew)) throw error;
      if (!maybeNew) await checkNewPassword(password, email);
      setAsking('create');
    }
  });
  const edit = (set: (text: string) => void) => (text: string) => {
    set(text);
    if (signIn.error) signIn.reset();
  };
  const submit = () => signIn.run();
  const close = () => setAsking(null);

  return (
    <Stack gap="l">
      <Field
        label="Email"
        value={email}
        onChangeText={edit(setEmail)}
        onSubmitEditing={() => (password ? submit() : passwordField.current?.focus())}
        returnKeyType="next"
        hint={
          someoneElse
            ? `Signing in as someone else clears the journal of ${knownEmail} from this device. Whatever is not yet sent stays, hidden, until they sign in again.`
            : undefined
        }
        error={signIn.errorAt('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PasswordField
        ref={passwordField}
        label="Password"
        value={password}
        onChangeText={edit(setPassword)}
        onSubmitEditing={submit}
        hint={offersAccount ? PASSWORD_HINT : undefined}
        error={signIn.errorAt('password')}
      />
      <Problem text={signIn.errorAt()} />
      {hasCode(signIn.error, 'invalid_credentials') && <UpgradeOffer />}
      <Stack gap="xs">
        <Button kind="main" label="Continue" busy={signIn.busy} onPress={submit} />
        <Button kind="quiet" label="Forgot your password?" onPress={() => setAsking('reset')} />
      </Stack>
      {asking === 'create' && (
        <NewAccount email={email} password={password} onForgot={() => setAsking('reset')} onCancel={close} />
      )}
      {asking === 'unlock' && (
        <LockedOut email={email} password={password} onSignedIn={onSignedIn} onCancel={close} />
      )}
      {asking === 'earlierEntries' && (
        <EarlierEntries email={email} password={password} onSignedIn={onSignedIn} onCancel={close} />
      )}
      {asking === 'reset' && <ForgotPassword email={email} onClose={close} />}
    </Stack>
  );
}
