import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ApiError } from '../../data/api';
import { useServerAction } from '../../data/server-action';
import { useAuth, useSession } from '../../data/session';
import { useDeparture } from '../../data/team';
import { Button, Field, Note, Problem, Screen, Stack, Text } from '../../ui';
import { SessionEnded } from './SessionEnded';

const WORD = 'DELETE';

export function DeleteAccount() {
  const navigation = useNavigation();
  const auth = useAuth();
  const session = useSession();
  const { warning, depart } = useDeparture();
  const [typed, setTyped] = useState('');
  const deletion = useServerAction(async () => {
    if (typed.trim() !== WORD)
      throw new ApiError('invalid_request', `Type ${WORD} in capitals to go ahead.`, 'word');
    await depart(auth.deleteAccount);
  });
  // An account that is still being set up has nothing to export, and no screen for it.
  const canExport = navigation.getState()?.routeNames.includes('Export');
  const failure = deletion.errorAt();
  return (
    <Screen title="Delete account" subtitle={session.status === 'signedIn' ? session.email : undefined}>
      <Stack>
        <Text>
          This erases your account and your whole journal, health data included, from the server and from this
          device. Your other devices clear their copy when they next connect.
        </Text>
        <Text variant="strong">It cannot be undone.</Text>
        {canExport && (
          <Button kind="quiet" label="Export a copy first" onPress={() => navigation.navigate('Export')} />
        )}
      </Stack>
      <SessionEnded />
      {warning && <Note {...warning} />}
      <Field
        label={`Type ${WORD} to confirm`}
        value={typed}
        onChangeText={setTyped}
        error={deletion.errorAt('word')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Problem text={failure && `${failure} Nothing has been removed from this device.`} />
      <Button
        kind="final"
        icon={Trash}
        label="Delete my account"
        busy={deletion.busy}
        onPress={() => deletion.run()}
      />
    </Screen>
  );
}
