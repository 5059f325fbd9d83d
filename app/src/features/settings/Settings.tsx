import { timeInWords } from '@burnout/core/calendar';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useJournal } from '../../data/journal';
import { useKeyStatus } from '../../data/keys';
import { useAccount, useSession } from '../../data/session';
import { useSyncWords } from '../../data/sync-words';
import { Columns, NotMedicalNotice, Row, Screen, Section, SYNC_GLYPHS } from '../../ui';
import { AppLockRow, HealthRow, RemindersRow } from './PhoneRows';

export function Settings() {
  const { navigate } = useNavigation();
  const { settings } = useJournal();
  const session = useSession();
  const account = useAccount().data;
  const locked = useKeyStatus().status?.lockedJournals.length;
  const sync = useSyncWords();
  return (
    <Screen full title="Settings">
      <Columns
        left={
          <>
            <Section title="Your day" rows>
              <RemindersRow />
              <Row
                icon={Clock}
                title="Day start"
                detail="For shifts and late nights"
                value={timeInWords(settings.dayStart)}
                onPress={() => navigate('DayStart')}
              />
              <Row
                icon={CalendarDays}
                title="Work and leave"
                detail="Your usual week or rota, holidays and sick days"
                onPress={() => navigate('WorkAndLeave')}
              />
              <HealthRow />
            </Section>

            <Section title="Help" rows>
              <Row
                icon={HeartHandshake}
                title="Support"
                detail="Who to talk to, and crisis lines"
                onPress={() => navigate('Support')}
              />
              <Row icon={BookOpen} title="How the score works" onPress={() => navigate('Method')} />
              <Row icon={ShieldCheck} title="Privacy" onPress={() => navigate('Privacy')} />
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
              {!!locked && (
                <Row
                  icon={LockKeyhole}
                  title="Locked journal"
                  detail="From before your password was reset"
                  onPress={() => navigate('LockedJournal')}
                />
              )}
              <Row
                icon={Download}
                title="Export"
                detail="Everything you have logged, as a ZIP"
                onPress={() => navigate('Export')}
              />
              <Row
                icon={FolderOpen}
                title="Import"
                detail="From Daylio, a spreadsheet or an export"
                onPress={() => navigate('Import')}
              />
              <Row
                icon={FileText}
                title="Summary for a doctor"
                detail="One page to print or share"
                onPress={() => navigate('Summary')}
              />
            </Section>

            <Section title="Your account" rows>
              <AppLockRow />
              <Row
                icon={Users}
                title="Organisation"
                detail={account && (account.org?.name ?? 'Join with a code, or create one')}
                onPress={() => navigate('Organisation')}
              />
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
