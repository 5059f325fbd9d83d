import { dayName, daysBetween } from '@burnout/core/calendar';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useNow, useSchedule } from '../../data/clock';
import { useIsFirstLook } from '../../data/first-look';
import { useFromJournal } from '../../data/journal';
import { useSyncWords } from '../../data/sync-words';
import { Columns, Icon, laterPart, Screen, space, SYNC_GLYPHS, Text, Touchable, useWide } from '../../ui';
import { AccountPrompt, UpgradePrompt } from './AccountPrompts';
import { CheckIns } from './CheckIns';
import { DailyGoal } from './DailyGoal';
import { Due } from './DueCard';
import { ScorePanel } from './ScorePanel';
import { ThisWeek } from './ThisWeek';
import { TodaysTags } from './TodaysTags';

const KindOfDay = laterPart(async () => (await import('./KindOfDay')).KindOfDay);
const TodaysExperiment = laterPart(async () => (await import('./TodaysExperiment')).TodaysExperiment);

const EXPERIMENT_HEIGHT = 120;

/** Each part follows only what it shows, so that a save draws the score again and little else. */
export function Today() {
  const now = useNow();
  const wide = useWide();
  const schedule = useSchedule();
  const experiments = useFromJournal((journal) => journal.experiments);
  const firstLook = useIsFirstLook();
  // The one thing to do comes first, so that a phone never has to scroll to it.
  const due = <Due slot={now} />;
  const running = experiments.find(
    ({ localDate, plan, stoppedOn }) => !stoppedOn && daysBetween(localDate, now.localDate) < plan.length,
  );
  const part = experiments.length > 0 && <TodaysExperiment today={now.localDate} />;
  // The experiment's code loads lazily, so its height is reserved to keep the rest from jumping.
  const experiment = running ? <View style={{ minHeight: EXPERIMENT_HEIGHT }}>{part}</View> : part;
  return (
    <Screen
      full
      title="Today"
      subtitle={dayName(now.localDate, now.localDate, schedule)}
      actions={!wide && <SyncMark />}
    >
      {!wide && due}
      {!wide && experiment}
      <UpgradePrompt />
      <Columns
        left={<ScorePanel today={now.localDate} />}
        right={
          <>
            {wide && due}
            {wide && experiment}
            <ThisWeek today={now.localDate} tested={running?.action} />
            <DailyGoal today={now.localDate} />
            {!firstLook && (
              <>
                <TodaysTags today={now.localDate} />
                <CheckIns now={now} />
                <KindOfDay today={now.localDate} />
              </>
            )}
          </>
        }
      />
      <AccountPrompt />
    </Screen>
  );
}

function SyncMark() {
  const navigation = useNavigation();
  const { level, short, sentence } = useSyncWords();
  return (
    <Touchable
      aria-label={`${short}. ${sentence}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={{ flexDirection: 'row', alignItems: 'center', gap: space.xs }}
    >
      <Icon glyph={SYNC_GLYPHS[level]} tone="soft" size={18} />
      <Text variant="small" tone="soft">
        {short}
      </Text>
    </Touchable>
  );
}
