import { useState } from 'react';
import { checkEmail } from '../../data/credentials';
import { useServerAction } from '../../data/server-action';
import { useAuth, useServerConfig, useSession } from '../../data/session';
import { Dialog, Field, Text } from '../../ui';

export function ForgotPassword({ email: typed, onClose }: { email: string; onClose: () => void }) {
  const auth = useAuth();
  const mail = useServerConfig().data?.mail;
  const [email, setEmail] = useState(typed);
  const request = useServerAction(async () => {
    checkEmail(email);
    await auth.requestReset(email);
  });

  const outlook = (
    <Text tone="soft">
      {useSession().status === 'signedIn'
        ? "Don't sign out of this device. Your journal is on it, and opens again when you sign in here with the new password."
        : 'A reset erases nothing. Your journal then opens with your recovery key, or on a device that still has it.'}
    </Text>
  );
  const shared = { title: 'Reset your password', onCancel: onClose, children: outlook };
  if (mail === false) {
    return (
      <Dialog
        {...shared}
        cancelLabel="Close"
        text="This server sends no mail. Whoever runs it can print a reset link for you."
      />
    );
  }
  if (request.done) {
    return (
      <Dialog
        {...shared}
        cancelLabel="Close"
        text={`If ${email.trim()} has an account, a link to choose a new password is on its way.`}
      />
    );
  }
  return (
    <Dialog
      {...shared}
      action={{ label: 'Send reset link', busy: request.busy, onPress: () => request.run() }}
    >
      {outlook}
      <Field
        label="Send the link to"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => request.run()}
        error={request.error?.message}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Dialog>
  );
}
