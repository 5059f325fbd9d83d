import { useNavigation } from '@react-navigation/native';
import { useServerConfig } from '../../data/session';
import { Button, Note } from '../../ui';

/** Follows a refused sign-in, on a server that still has accounts from 0.1.0. */
export function UpgradeOffer({ onLeave }: { onLeave?: () => void }) {
  const navigation = useNavigation();
  if (!useServerConfig().data?.upgradesDue) return null;
  return (
    <Note
      title="First time since journals became encrypted?"
      text="A password from before that update has to be replaced, once."
    >
      <Button
        kind="quiet"
        label="Replace my old password"
        onPress={() => {
          onLeave?.();
          navigation.navigate('Upgrade');
        }}
      />
    </Note>
  );
}
