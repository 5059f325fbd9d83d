import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useKeys, useKeyStatus } from '../../data/keys';
import { usePromptAnswers } from '../../data/keys/prompts';
import { useServerAction } from '../../data/server-action';
import { useSession } from '../../data/session';
import { Button, Dialog, Loading, Note, Problem, Screen, Stack, Text, trySaving } from '../../ui';
import { KeyToKeep } from './KeyToKeep';
import { SessionEnded } from './SessionEnded';

export function RecoveryKey() {
  const navigation = useNavigation();
  return (
    <RecoveryKeyPage onDone={navigation.goBack}>
      <SessionEnded />
    </RecoveryKeyPage>
  );
}

/** Also shown on its own, as the step that follows a new journal. The key is held in no cache. */
export function RecoveryKeyPage({ onDone, children }: { onDone?: () => void; children?: ReactNode }) {
  const session = useSession();
  const withKeys = useKeys();
  const { refresh } = useKeyStatus();
  const { leaveRecoveryKey } = usePromptAnswers();
  const [written, setWritten] = useState<string | null>();
  const [replacing, setReplacing] = useState(false);

  const load = useServerAction(async () => setWritten(await withKeys((keys) => keys.unsavedRecoveryKey())));
  const loadNow = useEffectEvent(() => load.run());
  const expired = session.status === 'signedIn' && session.expired;
  useEffect(() => loadNow(), [expired]);

  const leave = async () => (await trySaving(leaveRecoveryKey())) && onDone?.();
  const keep = useServerAction(async (key: string) => {
    await withKeys((keys) => keys.markRecoveryKeySaved(key));
    await refresh();
    await leave();
  });
  const replace = useServerAction(async () => {
    setWritten(await withKeys((keys) => keys.replaceRecoveryKey()));
    setReplacing(false);
    await refresh();
  });

  return (
    <Screen title={written === null ? 'Your recovery key' : 'Save your recovery key'}>
      <Text>If you forget your password, this key opens your journal. The server cannot.</Text>
      {children}
      {written && session.status === 'signedIn' && <KeyToKeep written={written} email={session.email} />}
      {written === null && (
        <Note title="You have saved one" text="If it is lost or someone has seen it, make a new one." />
      )}
      {load.busy && <Loading />}
      <Problem text={(load.error ?? keep.error)?.message} />
      <Stack gap="xs">
        {written && (
          <Button kind="main" label="I've saved it" busy={keep.busy} onPress={() => keep.run(written)} />
        )}
        {load.error && <Button label="Try again" onPress={() => load.run()} />}
        {onDone && written !== undefined && (
          <Button
            kind={written ? 'quiet' : 'plain'}
            label="Make a new key"
            onPress={() => setReplacing(true)}
          />
        )}
        {!onDone && <Button kind="quiet" label={written === null ? 'Continue' : 'Later'} onPress={leave} />}
      </Stack>
      {replacing && (
        <Dialog
          title="Make a new recovery key?"
          text="The one that you have now stops working."
          action={{ label: 'Make a new key', busy: replace.busy, onPress: () => replace.run() }}
          onCancel={() => {
            setReplacing(false);
            // A try whose answer was lost may have replaced it.
            if (replace.error) load.run();
          }}
        >
          <Problem text={replace.error?.message} />
        </Dialog>
      )}
    </Screen>
  );
}
