import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../data/session';
import { Screen, Text } from '../../ui';
import { SignInForm } from './SignInForm';

export function SignInAgain() {
  const navigation = useNavigation();
  const session = useSession();
  // Someone else's sign-in has replaced these screens by the time that it is done.
  const back = () => navigation.canGoBack() && navigation.goBack();
  return (
    <Screen title="Sign in again">
      <Text>
        Your entries are safe on this device. Once you sign in, they are saved to your account as well.
      </Text>
      <SignInForm knownEmail={session.status === 'signedIn' ? session.email : ''} onSignedIn={back} />
    </Screen>
  );
}
