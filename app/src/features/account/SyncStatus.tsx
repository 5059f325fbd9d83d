import { instantInWords } from '@burnout/core/calendar';
import { counted } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useRef } from 'react';
import { useDrafts } from '../../data/drafts';
import { useJournalLoad } from '../../data/journal';
import { useLocalNetworkOffer } from '../../data/phone/local-network';
import { useSyncStatus } from '../../data/sync';
import { useSyncWords } from '../../data/sync-words';
import { Button, Empty, Note, Screen, SYNC_GLYPHS, Text, toast } from '../../ui';
import { UnsentChanges } from './UnsentChanges';

export function SyncStatus() {
  const navigation = useNavigation();
  const { state, lastSavedAt, unreadable, syncNow } = useSyncStatus();
  const offer = useLocalNetworkOffer(syncNow);
  const { damaged } = useJournalLoad();
  const { drafts } = useDrafts();
  const { level, sentence } = useSyncWords();
  return (
    <Screen title="Sync">
      <Empty
        icon={SYNC_GLYPHS[level]}
        title={sentence}
        text={
          state === 'expired'
            ? 'Your session has ended, as it does after a change of password. You can still check in: entries wait on this device.'
            : 'Entries are saved on this device first, and sent to your account whenever there is a connection.'
        }
      >
        {state === 'expired' ? (
          <Button kind="main" label="Sign in again" onPress={() => navigation.navigate('SignInAgain')} />
        ) : state === 'upgradeDue' ? (
          <Button kind="main" label="Choose a new password" onPress={() => navigation.navigate('Upgrade')} />
        ) : (
          <SyncNow />
        )}
        {lastSavedAt !== null && (
          <Text
            variant="small"
            tone="soft"
            center
          >{`Last change synced on ${instantInWords(lastSavedAt)}`}</Text>
        )}
      </Empty>
      {offer && state === 'offline' && (
        <Note text={offer.text}>
          <Button label={offer.label} onPress={offer.accept} />
        </Note>
      )}
      {damaged > 0 && (
        <Note
          title="Part of this device's storage is damaged"
          text="The rest of your journal is fine, and the damaged records are left untouched. Whatever had reached your account is fetched again."
        />
      )}
      {unreadable > 0 && (
        <Note
          title="Part of your account's copy is damaged"
          text="The rest of your journal is fine. If another of your devices has those entries, open the app there and it will put them back."
        />
      )}
      <UnsentChanges />
      {drafts.length > 0 && (
        <Note
          icon={PencilLine}
          text={`This device also has ${counted(drafts.length, 'draft')}. A draft is not sent until you open it from Today and save it.`}
        />
      )}
    </Screen>
  );
}

/** A try can be over in an instant and change nothing on the screen, so it says how it went. */
function SyncNow() {
  const { state, refused, syncNow } = useSyncStatus();
  const asked = useRef(false);
  useEffect(() => {
    if (!asked.current || state === 'syncing') return;
    asked.current = false;
    if (state === 'offline') toast("Can't reach the server yet. The app keeps trying.");
    else toast(state === 'saved' && refused === 0 ? 'Sync finished' : 'Not everything could be synced');
  }, [state, refused]);
  const ask = () => {
    asked.current = true;
    syncNow();
  };
  return <Button icon={RefreshCw} label="Sync now" busy={state === 'syncing'} onPress={ask} />;
}
