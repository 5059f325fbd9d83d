import { useState } from 'react';
import { hasCode } from '../../data/api';
import type { Unlock, WayIn } from '../../data/keys';
import { useServerAction } from '../../data/server-action';
import { useAuth } from '../../data/session';
import { Button, Dialog, Problem, Text, UnlockField } from '../../ui';
import { EarlierEntries, type SignInDialogProps } from './EarlierEntries';

/**
 * After a reset, the new password opens the account and not the journal. This offers the ways to open it, or to
 * start empty.
 */
export function LockedOut(props: SignInDialogProps) {
  const { email, password, onSignedIn, onCancel } = props;
  const auth = useAuth();
  const [unlock, setUnlock] = useState<Unlock>({ by: 'recoveryKey', typed: '' });
  const [startingEmpty, setStartingEmpty] = useState(false);
  const signIn = useServerAction(async (wayIn: WayIn) => {
    await auth.signIn(email, password, wayIn);
    onSignedIn?.();
  });
  const showEmpty = (shown: boolean) => () => {
    if (signIn.busy) return;
    signIn.reset();
    setStartingEmpty(shown);
  };

  if (hasCode(signIn.error, 'earlier_entries')) return <EarlierEntries {...props} />;
  if (startingEmpty) {
    return (
      <Dialog
        key="empty"
        title="Start an empty journal?"
        text="Your earlier entries are kept, locked. They come back if you later find your recovery key, remember the password, or sign in on a device that still has them."
        action={{
          label: 'Start empty',
          busy: signIn.busy,
          onPress: () => signIn.run({ by: 'emptyJournal' }),
        }}
        cancelLabel="Go back"
        onCancel={showEmpty(false)}
      >
        <Problem text={signIn.error?.message} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title="Open your journal"
      text="Your new password works. Your entries are still locked with the earlier one."
      action={{ label: 'Open my journal', busy: signIn.busy, onPress: () => signIn.run(unlock) }}
      cancelLabel="Not now"
      onCancel={onCancel}
    >
      <Text>
        <Text variant="strong">Is your journal still on another device?</Text> Sign in there with the new
        password. It then opens everywhere.
      </Text>
      <UnlockField
        value={unlock}
        onChange={(value) => {
          setUnlock(value);
          if (signIn.error) signIn.reset();
        }}
        onSubmit={() => signIn.run(unlock)}
        error={signIn.errorAt('unlock')}
      />
      <Problem text={signIn.errorAt()} />
      <Button kind="quiet" label="I have none of these" onPress={showEmpty(true)} />
    </Dialog>
  );
}
