import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { useAuth, useSession } from '../../data/session';
import { openedJoinLink } from '../../platform/join-link';
import { Columns, Note, NotMedicalNotice, Row, Screen, Section, useWide, Wordmark } from '../../ui';
import { ServerAddress } from './ServerAddress';
import { SignInForm } from './SignInForm';

export function Welcome() {
  const { navigate } = useNavigation();
  const session = useSession();
  const { canSetServerAddress } = useAuth();
  const wide = useWide();
  const form = (
    <Section title="Sign in or create an account">
      <SignInForm offersAccount />
      {canSetServerAddress && <ServerAddress />}
      {!wide && <NotMedicalNotice />}
    </Section>
  );
  const links = (
    <>
      <Row icon={ShieldCheck} title="Privacy" onPress={() => navigate('Privacy')} />
      <Row
        icon={HeartHandshake}
        title="Support"
        detail={wide ? 'Who to talk to, and crisis lines' : undefined}
        onPress={() => navigate('Support')}
      />
    </>
  );
  const about = (
    <View>
      <Section title="What you get" rows>
        <Row
          icon={Gauge}
          title="One honest score"
          detail="It follows your weeks, so one bad day is never a crisis."
        />
        <Row
          icon={Lightbulb}
          title="What drives it, and one thing to try"
          detail="From your own entries, with how sure the data is."
        />
        <Row
          icon={Lock}
          title="Yours alone"
          detail="No adverts or tracking. An employer sees team trends, never you."
        />
        {links}
      </Section>
      <NotMedicalNotice />
    </View>
  );
  return (
    <Screen
      full
      masthead={<Wordmark />}
      title="Is strain outpacing your recovery?"
      subtitle="Find out from two twenty-second check-ins a day."
    >
      {session.status === 'signedOut' && session.reason === 'deleted' && (
        <Note text="Your account and everything in it have been deleted." />
      )}
      {openedJoinLink.read() && (
        <Note text="You have been invited to join an organisation. Sign in or create an account, and you will be asked before anything is shared." />
      )}
      <Columns left={form} right={wide ? about : <View>{links}</View>} />
    </Screen>
  );
}
