import { useState } from 'react';
import { useServerAction } from '../../data/server-action';
import { useAuth, useServerConfig } from '../../data/session';
import { Button, Dialog, Field, Problem, Text, toast } from '../../ui';

interface Props {
  email: string;
  password: string;
  onCancel: () => void;
}

/** One confirmation against typos, then the mailed code where the server asks for one. */
export function NewAccount({ email, password, onCancel }: Props) {
  const auth = useAuth();
  const mail = useServerConfig().data?.mail;
  const [code, setCode] = useState<string | null>(null);
  const register = useServerAction(async () => {
    if ((await auth.register(email, password)) !== 'confirm') return;
    if (code !== null) toast('Sent again');
    setCode('');
  });
  const confirm = useServerAction(() => auth.confirm(email, password, (code ?? '').replace(/[\s-]/g, '')));
  const address = <Text variant="strong">{email.trim()}</Text>;

  if (code === null) {
    return (
      <Dialog
        title="Create an account?"
        text={
          mail
            ? "That address and password don't match an account. If you are new here, check the spelling and we will mail you a code."
            : 'There is no account for this address yet. Check the spelling before you go on.'
        }
        action={{ label: 'Create account', busy: register.busy, onPress: () => register.run() }}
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
