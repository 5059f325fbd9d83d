import { addDays, between, daysAgo, type LocalDate } from '@burnout/core/calendar';
import { counted } from '@burnout/core/journal';
import { BAND_DETAILS, longChangeOn, readingCaveat, standingOn, type Standing } from '@burnout/core/scoring';
import { FIRST_DAYS, hasFirstDays } from '@burnout/core/store';
import { StyleSheet } from 'react-native';
import { useDaysAgo, useSchedule } from '../../data/clock';
import { useHistory } from '../../data/journal';
import { useFirstPull } from '../../data/sync';
import { BandLabel, Dial, laterPart, Loading, Note, Stack, Text } from '../../ui';
import { Direction } from './Direction';
import { FactorChips } from './FactorChips';
import { NoScoreYet } from './NoScoreYet';
import { SupportNote } from './SupportNote';

const GentleThing = laterPart(async () => (await import('./GentleThing')).GentleThing);

export function ScorePanel({ today }: { today: LocalDate }) {
  const history = useHistory();
  const { pulledOnce, received, fetching } = useFirstPull();
  // The newest days arrive first. A score from too few of them would be a wrong one.
  if (fetching && !(received >= FIRST_DAYS && hasFirstDays(history))) {
    return <Loading text={`Fetching your history… ${counted(received, 'day')} so far`} />;
  }

  // After a flight west, the newest check-in can be dated tomorrow. Its score still stands.
  const date = between(history.rated, today, addDays(today, 1)).pop()?.localDate ?? today;
  const standing = standingOn(history, date);
  return (
    <Stack gap="l">
      {!pulledOnce && !fetching && (
        <Note text="Your history and settings may not all have arrived on this device yet, so what you see here can change." />
      )}
      <Dial value={standing?.value ?? null} old={standing?.old} />
      {!standing ? (
        <NoScoreYet date={date} today={today} />
      ) : standing.old ? (
        <WelcomeBack since={daysAgo(standing.source.localDate, today)} />
      ) : (
        <>
          <Reading standing={standing} date={date} />
          {standing.band === 'high' && (
            <>
              <SupportNote />
              <GentleThing today={today} />
            </>
          )}
          <Direction standing={standing} date={date} />
          <FactorChips day={standing.source} />
        </>
      )}
    </Stack>
  );
}

function WelcomeBack({ since }: { since: string }) {
  return (
    <Stack gap="xs">
      <Text variant="heading" center>
        Welcome back
      </Text>
      <Text tone="soft" center>
        {`This score is from ${since}. There is nothing to catch up on: just check in when you are ready.`}
      </Text>
    </Stack>
  );
}

function Reading({ standing, date }: { standing: Standing; date: LocalDate }) {
  const { band, age, source } = standing;
  const since = useDaysAgo()(source.localDate);
  const caveat = readingCaveat(standing, longChangeOn(useSchedule(), useHistory(), date));
  return (
    <Stack gap="xs" style={styles.centred}>
      <BandLabel band={band} />
      <Text variant="heading" center>
        {BAND_DETAILS[band].reading}
      </Text>
      {caveat && (
        <Text tone="soft" center>
          {caveat}
        </Text>
      )}
      {age > 0 && (
        <Text variant="small" tone="soft" center>
          {`Carried over from your last check-in, ${since}.`}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
