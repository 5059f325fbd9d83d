import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../data/session';
import { Button, Note } from '../../ui';

/** A note that the session has ended, for screens that need the server. Otherwise it draws nothing. */
export function SessionEnded() {
  const navigation = useNavigation();
  const session = useSession();
  if (session.status !== 'signedIn' || !session.expired) return null;
  return (
    <Note title="Your session has ended" text="Changes to your account need you to sign in first.">
      <Button kind="quiet" label="Sign in again" onPress={() => navigation.navigate('SignInAgain')} />
    </Note>
  );
}
