import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { useServerAction } from '../../data/server-action';
import { useAuth } from '../../data/session';
import { Dialog, Field, Row } from '../../ui';

/** Lets a self-hoster point the phone app at their own server. */
export function ServerAddress() {
  const { serverAddress, setServerAddress } = useAuth();
  const [typed, setTyped] = useState<string | null>(null);
  const change = useServerAction(async () => {
    await setServerAddress(typed ?? '');
    setTyped(null);
  });
  return (
    <>
      <Row
        icon={Server}
        title="Server"
        detail={serverAddress || 'Not set'}
        onPress={() => setTyped(serverAddress)}
      />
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
