import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useKeyStatus } from '../../data/keys';
import { useSession } from '../../data/session';
import { Row, Screen, Section } from '../../ui';
import { SessionEnded } from './SessionEnded';
import { SignOut } from './SignOut';

export function Account() {
  const navigation = useNavigation();
  const session = useSession();
  const saved = useKeyStatus().status?.recoveryKeySaved;
  const upgradeDue = session.status === 'signedIn' && session.access === 'upgradeDue';
  const [leaving, setLeaving] = useState<'here' | 'everywhere' | null>(null);
  return (
    <Screen title="Your account" subtitle={session.status === 'signedIn' ? session.email : undefined}>
      <SessionEnded />
      <Section title="Signing in" rows>
        <Row
          icon={KeyRound}
          title="Change password"
          onPress={() => navigation.navigate(upgradeDue ? 'Upgrade' : 'ChangePassword')}
        />
        {!upgradeDue && (
          <Row
            icon={LifeBuoy}
            title="Recovery key"
            detail={saved === false ? 'Not saved yet' : 'Opens your journal if you forget your password'}
            onPress={() => navigation.navigate('RecoveryKey')}
          />
        )}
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
