import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { hasCode } from '../../data/api';
import { useLocalNetworkOffer } from '../../data/phone/local-network';
import { useServerAction } from '../../data/server-action';
import { useAuth, useServerConfig } from '../../data/session';
import { Button, Dialog, Field, Note, Row } from '../../ui';

/** Lets a self-hoster point the phone app at their own server. */
export function ServerAddress() {
  const { serverAddress, setServerAddress } = useAuth();
  const [typed, setTyped] = useState<string | null>(null);
  const change = useServerAction(async () => {
    await setServerAddress(typed ?? '');
    setTyped(null);
  });
  const config = useServerConfig();
  const offer = useLocalNetworkOffer(() => void config.refetch());
  return (
    <>
      <Row
        icon={Server}
        title="Server"
        detail={serverAddress || 'Not set'}
        onPress={() => setTyped(serverAddress)}
      />
      {offer && hasCode(config.error, 'unreachable') && (
        <Note text={offer.text}>
          <Button label={offer.label} onPress={offer.accept} />
        </Note>
      )}
      {typed !== null && (
        <Dialog
          title="Your server"
          action={{ label: 'Use this server', onPress: () => change.run() }}
          onCancel={() => setTyped(null)}
        >
          <Field
            label="Server address"
            hint="Leave it empty to use the one that the app came with."
            placeholder="https://checkin.example.com"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => change.run()}
            error={change.error?.message}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Dialog>
      )}
    </>
  );
}
