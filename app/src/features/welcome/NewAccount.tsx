import { useState } from 'react';
import { hasCode } from '../../data/api';
import { useServerAction } from '../../data/server-action';
import { useAuth, useServerConfig } from '../../data/session';
import { Button, Dialog, Field, Problem, Text, toast } from '../../ui';
import { UpgradeOffer } from './UpgradeOffer';

interface Props {
  email: string;
  password: string;
  onForgot: () => void;
  onCancel: () => void;
}

/** One confirmation against typos, then the mailed code where the server asks for one. */
export function NewAccount({ email, password, onForgot, onCancel }: Props) {
  const auth = useAuth();
  const { mail, invitationNeeded } = useServerConfig().data ?? {};
  const [invitation, setInvitation] = useState(auth.linkedInvitation);
  const [asksForLink, setAsksForLink] = useState(invitationNeeded && !invitation);
  const [code, setCode] = useState<string | null>(null);
  const register = useServerAction(async () => {
    const outcome = await auth.register(email, password, invitation || undefined).catch((error: unknown) => {
      if (hasCode(error, 'invitation_needed')) setAsksForLink(true);
      throw error;
    });
    if (outcome !== 'confirm') return;
    if (code !== null) toast('Sent again');
    setCode('');
  });
  const confirm = useServerAction(() => auth.confirm(email, password, (code ?? '').replace(/[\s-]/g, '')));
  const address = <Text variant="strong">{email.trim()}</Text>;
  const create = { label: 'Create account', busy: register.busy, onPress: () => register.run() };

  const linkError = register.errorAt('invitation');

  // This server never says whether an address has an account, so a typo and a newcomer look the same.
  if (code === null && (mail || invitationNeeded)) {
    return (
      <Dialog
        title={
          invitationNeeded && !asksForLink ? 'Create an account?' : 'That email and password do not match'
        }
        cancelLabel="Try again"
        onCancel={onCancel}
      >
        {address}
        <Text>
          New here? Check the spelling{mail ? ', and we will mail you a code' : ' before you go on'}.
        </Text>
        {asksForLink && (
          <Field
            label="Invitation link"
            hint="Paste the link from whoever runs this server."
            value={invitation}
            onChangeText={setInvitation}
            onSubmitEditing={create.onPress}
            error={linkError}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <Button {...create} />
        <Problem text={linkError ? null : register.error?.message} />
        <Text>Been here before?</Text>
        <Button label="Reset my password" onPress={onForgot} />
        <UpgradeOffer onLeave={onCancel} />
      </Dialog>
    );
  }
  if (code === null) {
    return (
      <Dialog
        title="Create an account?"
        text="Check the spelling."
        action={create}
        cancelLabel="Go back"
        onCancel={onCancel}
      >
        {address}
        <Problem text={register.error?.message} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title="Check your mail"
      text="Enter the six-digit code from our message. If this address already has an account, the message says so instead."
      action={{ label: 'Confirm', busy: confirm.busy, onPress: () => confirm.run() }}
      onCancel={onCancel}
    >
      {address}
      <Field
        label="Code"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => confirm.run()}
        error={confirm.error?.message ?? register.error?.message}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button kind="quiet" label="Send it again" busy={register.busy} onPress={() => register.run()} />
    </Dialog>
  );
}
