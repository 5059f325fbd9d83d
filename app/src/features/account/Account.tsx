import { counted } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useDrafts } from '../../data/drafts';
import { useServerAction } from '../../data/server-action';
import { useAuth, useSession } from '../../data/session';
import { useSyncStatus } from '../../data/sync';
import { Dialog, Problem, Row, Screen, Section } from '../../ui';

export function Account() {
  const navigation = useNavigation();
  const session = useSession();
  const [leaving, setLeaving] = useState<'here' | 'everywhere' | null>(null);
  return (
    <Screen title="Your account" subtitle={session.status === 'signedIn' ? session.email : undefined}>
      <Section title="Signing in" rows>
        <Row icon={KeyRound} title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
        <Row
          icon={LogOut}
          title="Sign out"
          detail="Clears your journal from this device"
          onPress={() => setLeaving('here')}
        />
        <Row
          icon={MonitorSmartphone}
          title="Sign out everywhere"
          detail="For a lost phone or a shared computer"
          onPress={() => setLeaving('everywhere')}
        />
      </Section>
      {leaving && <SignOut everywhere={leaving === 'everywhere'} onCancel={() => setLeaving(null)} />}
    </Screen>
  );
}

function SignOut({ everywhere, onCancel }: { everywhere: boolean; onCancel: () => void }) {
  const auth = useAuth();
  const { unsent } = useSyncStatus();
  const { drafts } = useDrafts();
  const signOut = useServerAction(everywhere ? auth.signOutEverywhere : auth.signOut);
  const atRisk = unsent + drafts.length;
  const others = everywhere ? ' Your other devices stop syncing until you sign in on them again.' : '';
  return (
    <Dialog
      title={
        atRisk ? 'Some entries are not saved to your account' : `Sign out${everywhere ? ' everywhere' : ''}?`
      }
      text={
        atRisk
          ? `This device holds ${counted(atRisk, 'unsent change or draft', 'unsent changes or drafts')}, which signing out would erase. To keep everything, connect and save first, or export your data.${others}`
          : `Everything is saved to your account, and comes back when you sign in.${others}`
      }
      action={{
        label: atRisk ? 'Sign out and erase' : 'Sign out',
        kind: atRisk ? 'final' : 'main',
        busy: signOut.busy,
        onPress: () => signOut.run(),
      }}
      cancelLabel="Stay signed in"
      onCancel={onCancel}
    >
      <Problem text={signOut.error?.message} />
    </Dialog>
  );
}
