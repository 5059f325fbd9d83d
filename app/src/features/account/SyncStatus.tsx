import { fullDate, clockTimeOf, wallClockAt } from '@burnout/core/calendar';
import { counted, type Table } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useJournalLoad } from '../../data/journal';
import { useSyncStatus, type Refusal } from '../../data/sync';
import { useSyncWords } from '../../data/sync-words';
import { Button, Empty, Note, Row, Screen, Section, SYNC_GLYPHS } from '../../ui';

const REFUSALS_SHOWN = 50;
const ROW_NAMES: Record<Table, string> = {
  checkins: 'Check-in',
  goals: 'Goal',
  reflections: 'Reflection',
  tags: 'Booster or drainer',
  taglogs: 'Booster or drainer log',
  healthdays: 'Health summary',
  scores: 'Score',
  insights: 'Insight',
  settings: 'Settings',
};

function nameOf({ table, key }: Refusal): string {
  return key.localDate ? `${ROW_NAMES[table]}, ${fullDate(key.localDate)}` : ROW_NAMES[table];
}

function timeOf(instant: number): string {
  const { date, minutes } = wallClockAt(new Date(instant));
  return `${fullDate(date)}, ${clockTimeOf(minutes)}`;
}

export function SyncStatus() {
  const navigation = useNavigation();
  const { state, unsent, refused, lastSavedAt, syncNow } = useSyncStatus();
  const { damaged } = useJournalLoad();
  const { level, sentence } = useSyncWords();
  return (
    <Screen title="Sync">
      <Empty
        icon={SYNC_GLYPHS[level]}
        title={sentence}
        text="Entries are saved on this device first, and sent to your account whenever there is a connection."
      >
        {state === 'expired' ? (
          <Button kind="main" label="Sign in again" onPress={() => navigation.navigate('SignInAgain')} />
        ) : (
          <Button icon={RefreshCw} label="Sync now" busy={state === 'syncing'} onPress={syncNow} />
        )}
      </Empty>
      {damaged > 0 && (
        <Note
          title="Part of this device's storage is damaged"
          text="The rest of your journal is fine, and the damaged records are left untouched. Whatever had reached your account is fetched again."
        />
      )}
      <Section title="This device" rows>
        <Row title="Waiting to be sent" value={unsent ? counted(unsent, 'change') : 'Nothing'} />
        {lastSavedAt !== null && <Row title="Last synced" value={timeOf(lastSavedAt)} />}
      </Section>
      {refused.length > 0 && (
        <Section title="Refused by the server" aside="Kept here, and tried again at each start" rows>
          {refused.slice(0, REFUSALS_SHOWN).map((refusal, index) => (
            <Row key={index} title={nameOf(refusal)} detail={refusal.reason} />
          ))}
          {refused.length > REFUSALS_SHOWN && <Row title={`And ${refused.length - REFUSALS_SHOWN} more`} />}
        </Section>
      )}
    </Screen>
  );
}
