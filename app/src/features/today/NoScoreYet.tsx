import { dateInWords, daysBetween, type LocalDate } from '@burnout/core/calendar';
import {
  bandOf,
  CHECK_INS_FOR_A_SCORE,
  lastScoreBy,
  latestRatedOn,
  OLD_SCORE_DAYS,
  round,
  type RatedDay,
} from '@burnout/core/scoring';
import { useNavigation } from '@react-navigation/native';
import { useDaysAgo } from '../../data/clock';
import { useIsFirstLook } from '../../data/first-look';
import { useHistory } from '../../data/journal';
import { Button, Inline, laterPart, Stack, Text } from '../../ui';
import { SupportNote } from './SupportNote';

const ScoreNow = laterPart(async () => (await import('./ScoreNow')).ScoreNow);

/** For a new person, and for one whose score is starting afresh. `date` is that of the newest check-in, or today. */
export function NoScoreYet({ date, today }: { date: LocalDate; today: LocalDate }) {
  const navigation = useNavigation();
  const history = useHistory();
  const firstLook = useIsFirstLook();
  const latest = latestRatedOn(history, date);
  const last = lastScoreBy(history, date);
  return (
    <>
      <Stack gap="s" style={{ alignItems: 'center' }}>
        <Text variant="heading" center>
          {last
            ? 'Welcome back. Complete 3 check-ins for a fresh score.'
            : 'Complete 3 check-ins to see your first score.'}
        </Text>
        {!firstLook && (
          <Text tone="soft">{`${latest?.checkIns ?? 0} of ${CHECK_INS_FOR_A_SCORE} so far`}</Text>
        )}
        {!last && <ScoreNow begun={!!latest} />}
        {last ? (
          <Text variant="small" tone="soft" center>
            {`Your last score, ${last.value} on ${dateInWords(last.localDate, today)}, is too old to build on.`}
          </Text>
        ) : (
          <Inline>
            <Button kind="quiet" label="Import your history" onPress={() => navigation.navigate('Import')} />
          </Inline>
        )}
      </Stack>
      {latest && daysBetween(latest.localDate, today) < OLD_SCORE_DAYS && <OneDay day={latest} />}
    </>
  );
}

function OneDay({ day }: { day: RatedDay }) {
  const when = useDaysAgo()(day.localDate);
  const strain = round(day.strain);
  return (
    <>
      <Text variant="small" tone="soft" center>
        {`${when === 'today' ? "Today's strain is" : `Strain ${when} was`} ${strain}. That is one day's figure, not your score.`}
      </Text>
      {bandOf(strain) === 'high' && <SupportNote />}
    </>
  );
}
