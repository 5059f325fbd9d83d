import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../data/session';
import { Screen, Text } from '../../ui';
import { SignInForm } from './SignInForm';

export function SignInAgain() {
  const navigation = useNavigation();
  const session = useSession();
  // If a different person signed in, this navigator is already gone, and there is nothing to go back to.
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
