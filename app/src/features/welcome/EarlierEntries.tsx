import { useServerAction } from '../../data/server-action';
import { useAuth } from '../../data/session';
import { Dialog, Problem, Text } from '../../ui';

export interface SignInDialogProps {
  email: string;
  password: string;
  onSignedIn?: () => void;
  onCancel: () => void;
}

/** After a restore, or an upgrade that was cut short, only the person can say that the account is from 0.1.0. */
export function EarlierEntries({ email, password, onSignedIn, onCancel }: SignInDialogProps) {
  const auth = useAuth();
  const signIn = useServerAction(async () => {
    await auth.signIn(email, password, { by: 'earlierEntries' });
    onSignedIn?.();
  });
  return (
    <Dialog
      title="Encrypt your earlier entries?"
      text="The server still has entries from before your journal could be encrypted."
      action={{ label: 'Encrypt them', busy: signIn.busy, onPress: () => signIn.run() }}
      cancelLabel="Not now"
      onCancel={onCancel}
    >
      <Text>
        If your journal has always been encrypted, they are not yours. Tell whoever runs the server.
      </Text>
      <Problem text={signIn.error?.message} />
    </Dialog>
  );
}
