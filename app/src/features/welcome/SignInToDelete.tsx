import { Screen, Text } from '../../ui';
import { SignInForm } from './SignInForm';

/** The deletion address as it looks to someone who is not signed in, such as a visitor from an app store. */
export function SignInToDelete() {
  return (
    <Screen title="Delete your account">
      <Text>
        Sign in to delete your Burnout Score Tracker account and every entry in it. Nothing is deleted until
        you confirm on the next page.
      </Text>
      <SignInForm />
    </Screen>
  );
}
