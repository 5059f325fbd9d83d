import { addDays, between, daysAgo, type LocalDate } from '@burnout/core/calendar';
import { counted, signed } from '@burnout/core/journal';
import {
  BAND_DETAILS,
  CHECK_INS_FOR_A_SCORE,
  FACTOR_NAMES,
  leadingFactors,
  round,
  standingOn,
  trendWords,
  type RatedDay,
  type Standing,
} from '@burnout/core/scoring';
import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MoveDownRight from 'lucide-react-native/icons/move-down-right';
import MoveRight from 'lucide-react-native/icons/move-right';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import { StyleSheet } from 'react-native';
import { useHistory } from '../../data/journal';
import { useSyncStatus } from '../../data/sync';
import { BandLabel, Button, Chip, Dial, Inline, Loading, Note, Row, Section, Stack, Text } from '../../ui';

const ARROWS = { rising: MoveUpRight, steady: MoveRight, falling: MoveDownRight, unknown: Hourglass };

export function ScorePanel({ today }: { today: LocalDate }) {
  const history = useHistory();
  const { pulledOnce, received, state } = useSyncStatus();
  // A score from half a history would be a wrong one.
  if (!pulledOnce && state === 'syncing') {
    return <Loading text={`Fetching your history… ${counted(received, 'entry', 'entries')} so far`} />;
  }

  // After a flight west, the newest check-in can be dated tomorrow. Its score still stands.
  const newest = between(history.rated, today, addDays(today, 1)).pop();
  const standing = standingOn(history, newest?.localDate ?? today);
  const latest = standing?.source ?? newest ?? history.rated[history.rated.length - 1];
  return (
    <Stack gap="l">
      {!pulledOnce && (
        <Note text="Your history and settings may not all have arrived on this device yet, so what you see here can change." />
      )}
      <Dial value={standing?.value ?? null} />
      {standing ? (
        <Reading standing={standing} today={today} />
      ) : (
        <NoScoreYet checkIns={latest?.checkIns ?? 0} />
      )}
      {latest && <OneDay day={latest} today={today} withFactors={!!standing} />}
    </Stack>
  );
}

function NoScoreYet({ checkIns }: { checkIns: number }) {
  const navigation = useNavigation();
  return (
    <Stack gap="s" style={styles.centred}>
      <Text variant="heading" center>
        Complete 3 check-ins to see your first score.
      </Text>
      <Text tone="soft">{`${Math.min(checkIns, CHECK_INS_FOR_A_SCORE)} of ${CHECK_INS_FOR_A_SCORE} so far`}</Text>
      <Inline>
        <Button
          kind="quiet"
          label="Tracked before? Import your history"
          onPress={() => navigation.navigate('Import')}
        />
      </Inline>
    </Stack>
  );
}

function Reading({ standing, today }: { standing: Standing; today: LocalDate }) {
  const { band, age, source, trend, oneHardDay } = standing;
  const navigation = useNavigation();
  const words = trendWords(standing);
  return (
    <>
      <Stack gap="xs" style={styles.centred}>
        <BandLabel band={band} />
        <Text variant="heading" center>
          {BAND_DETAILS[band].reading}
        </Text>
        {age > 0 && (
          <Text
            variant="small"
            tone="soft"
            center
          >{`Carried over from your last check-in, ${daysAgo(source.localDate, today)}.`}</Text>
        )}
      </Stack>
      {band === 'high' && (
        <Note
          icon={HeartHandshake}
          title="You don't have to carry this alone"
          text="If you are struggling, talk to a doctor or a qualified professional. This app is a wellbeing tool, not a medical device."
        >
          <Button kind="quiet" label="Find support" onPress={() => navigation.navigate('Support')} />
        </Note>
      )}
      <Section title="Trend" rows>
        <Row
          icon={oneHardDay ? MoveRight : ARROWS[trend]}
          title={words.headline}
          detail={words.detail}
          onPress={() => navigation.navigate('Trend')}
        />
      </Section>
    </>
  );
}

function OneDay({ day, today, withFactors }: { day: RatedDay; today: LocalDate; withFactors: boolean }) {
  const navigation = useNavigation();
  const when = daysAgo(day.localDate, today);
  const strain = (
    <Text variant="small" tone="soft" center={!withFactors}>
      {`${when === 'today' ? "Today's strain is" : `Strain ${when} was`} ${round(day.strain)}. That is one day's figure, not your score.`}
    </Text>
  );
  if (!withFactors) return strain;
  return (
    <Section title={`What moved it ${when}`} aside="Plus is more strain">
      <Inline wrap>
        {leadingFactors(day.factors).map(({ key, points }) => (
          <Chip
            key={key}
            label={`${FACTOR_NAMES[key]} ${signed(points)}`}
            onPress={() => navigation.navigate('Breakdown', { localDate: day.localDate })}
          />
        ))}
      </Inline>
      {strain}
    </Section>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
