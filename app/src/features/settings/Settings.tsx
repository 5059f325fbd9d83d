import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useJournal } from '../../data/journal';
import { useSession } from '../../data/session';
import { useSyncWords } from '../../data/sync-words';
import { Columns, NotMedicalNotice, Row, Screen, Section, SYNC_GLYPHS } from '../../ui';

export function Settings() {
  const { navigate } = useNavigation();
  const { settings } = useJournal();
  const session = useSession();
  const sync = useSyncWords();
  return (
    <Screen full title="Settings">
      <Columns
        left={
          <>
            <Section title="Your day" rows>
              <Row
                icon={Clock}
                title="Day start"
                detail="For shifts and late nights"
                value={settings.dayStart}
                onPress={() => navigate('DayStart')}
              />
            </Section>

            <Section title="Help" rows>
              <NotMedicalNotice />
            </Section>
          </>
        }
        right={
          <>
            <Section title="Your data" rows>
              <Row
                icon={SYNC_GLYPHS[sync.level]}
                title="Sync"
                detail={sync.sentence}
                onPress={() => navigate('SyncStatus')}
              />
            </Section>

            <Section title="Your account" rows>
              <Row
                icon={UserRound}
                title="Password and sign-out"
                detail={session.status === 'signedIn' ? session.email : undefined}
                onPress={() => navigate('Account')}
              />
              <Row icon={Trash} title="Delete account" onPress={() => navigate('DeleteAccount')} />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
