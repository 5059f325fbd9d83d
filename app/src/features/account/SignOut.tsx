import { counted } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDrafts } from '../../data/drafts';
import { useKeyStatus } from '../../data/keys';
import { useServerAction } from '../../data/server-action';
import { useAuth, useSession } from '../../data/session';
import { useSyncStatus } from '../../data/sync';
import { Button, Dialog, Problem, Text } from '../../ui';

/** What signing out could lose, or null if the account has everything. */
function useWarning(): { title: string; text: string } | null {
  const { unsent } = useSyncStatus();
  const session = useSession();
  const { drafts } = useDrafts();
  const atRisk = [
    unsent > 0 && counted(unsent, 'unsent change'),
    drafts.length > 0 && counted(drafts.length, 'draft'),
  ].filter(Boolean);
  if (atRisk.length > 0) {
    return {
      title: 'Some entries are not saved to your account',
      text: `Signing out would erase ${atRisk.join(' and ')}, which only this device has.${drafts.length > 0 ? ' An export leaves out drafts.' : ''}`,
    };
  }
  if (session.status !== 'signedIn' || !session.expired) return null;
  // An ended session looks the same as an account that the server has lost.
  return {
    title: 'Sign out without checking?',
    text: 'Your session has ended, so this device cannot check that your account still has your journal. If you cannot sign in again, export your data first.',
  };
}

export function SignOut({ everywhere, onCancel }: { everywhere: boolean; onCancel: () => void }) {
  const navigation = useNavigation();
  const auth = useAuth();
  const warning = useWarning();
  const { status } = useKeyStatus();
  const signOut = useServerAction(everywhere ? auth.signOutEverywhere : auth.signOut);
  const leaveFor = (screen: 'SyncStatus' | 'Export' | 'RecoveryKey') => () => {
    onCancel();
    navigation.navigate(screen);
  };
  return (
    <Dialog
      title={warning?.title ?? `Sign out${everywhere ? ' everywhere' : ''}?`}
      text={warning?.text ?? 'Everything is saved to your account, and comes back when you sign in.'}
      action={{
        label: warning ? 'Sign out and erase' : 'Sign out',
        kind: warning ? 'final' : 'main',
        busy: signOut.busy,
        onPress: () => signOut.run(),
      }}
      cancelLabel="Stay signed in"
      onCancel={onCancel}
    >
      {status?.recoveryKeySaved === false && (
        <View>
          <Text>
            You have not saved your recovery key. Without it or your password, nobody can open your journal.
          </Text>
          <Button kind="quiet" label="Show my recovery key" onPress={leaveFor('RecoveryKey')} />
        </View>
      )}
      {everywhere && (
        <Text>
          Your other devices stop syncing until you sign in on them again. What is already on them stays
          there.
        </Text>
      )}
      {warning && (
        <View>
          <Button kind="quiet" label="Go to Sync" onPress={leaveFor('SyncStatus')} />
          <Button kind="quiet" label="Export a copy first" onPress={leaveFor('Export')} />
        </View>
      )}
      <Problem text={signOut.error?.message} />
    </Dialog>
  );
}
