import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useSession } from '../../data/session';
import { Row, Screen, Section } from '../../ui';
import { SessionEnded } from './SessionEnded';
import { SignOut } from './SignOut';

export function Account() {
  const navigation = useNavigation();
  const session = useSession();
  const [leaving, setLeaving] = useState<'here' | 'everywhere' | null>(null);
  return (
    <Screen title="Your account" subtitle={session.status === 'signedIn' ? session.email : undefined}>
      <SessionEnded />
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
          detail="Stops every other device from reaching your account"
          onPress={() => setLeaving('everywhere')}
        />
      </Section>
      {leaving && <SignOut everywhere={leaving === 'everywhere'} onCancel={() => setLeaving(null)} />}
    </Screen>
  );
}
