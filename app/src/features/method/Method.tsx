import { BANDS, RATING_KEYS, RATING_NAMES, signed } from '@burnout/core/journal';
import {
  ALPHA,
  BAND_DETAILS,
  BASELINE_DAYS,
  CHECK_INS_FOR_A_SCORE,
  EXERCISE_MINUTES,
  FRESH_START_DAYS,
  HEALTH_POINTS,
  LONG_VIEW_POINTS,
  LOW_HRV_SHARE,
  round,
  SHORT_SLEEP_MINUTES,
  TREND_MIN_SCORED_DAYS,
  TREND_POINTS,
  WEIGHTS,
} from '@burnout/core/scoring';
import { DAYS_QUIET_AFTER_DISMISSAL, INSIGHTS_A_WEEK } from '@burnout/core/insights';
import {
  EFFECT_WINDOW_DAYS,
  EVIDENCE_WINDOW_DAYS,
  MATTERS_POINTS,
  MIN_DAYS_EACH_SIDE,
} from '@burnout/core/tags';
import { View } from 'react-native';
import { BandMark, Columns, NotMedicalNotice, Row, Screen, Section, Text } from '../../ui';

const percent = (share: number) => `${round(share * 100)}%`;
const EXAMPLE = { score: 30, strain: 80 };
const BY_WEIGHT = [...RATING_KEYS].sort((a, b) => WEIGHTS[b] - WEIGHTS[a]);

export function Method() {
  return (
    <Screen
      full
      title="How the score works"
      subtitle="Plain arithmetic on your own answers, done on this device."
    >
      <Columns left={<Score />} right={<Findings />} />
    </Screen>
  );
}

function Score() {
  return (
    <>
      <Section title="The score">
        <Text>
          {`Each day with a check-in moves the score ${percent(ALPHA)} of the way to that day's strain. From ${EXAMPLE.score}, a hard day of ${EXAMPLE.strain} takes it only to ${round(EXAMPLE.score + ALPHA * (EXAMPLE.strain - EXAMPLE.score))}.`}
        </Text>
        <Text>
          {`It starts after ${CHECK_INS_FOR_A_SCORE} check-ins, and stays where it is on days that you miss. After ${FRESH_START_DAYS} days with no check-in, it starts afresh.`}
        </Text>
        <View>
          {BANDS.map((band) => {
            const { name, reading, from, to } = BAND_DETAILS[band];
            return (
              <Row
                key={band}
                title={name}
                detail={reading}
                value={`${from}–${to}`}
                control={<BandMark band={band} />}
              />
            );
          })}
        </View>
      </Section>

      <Section title="A day's strain">
        <Text>
          Each rating becomes points: a 5 is 0, a 1 is 100, and the others fall evenly between. The day's
          strain is their average, with these weights. If you skip a rating, the rest share its weight.
        </Text>
        <View>
          {BY_WEIGHT.map((key) => (
            <Row key={key} title={RATING_NAMES[key]} value={`${WEIGHTS[key]}%`} />
          ))}
        </View>
      </Section>

      <Section title="Health data, if you have any">
        <Text>It adjusts the strain of a day on which you checked in. Steps are only shown.</Text>
        <View>
          <Row
            title={`Under ${SHORT_SLEEP_MINUTES / 60} hours of sleep`}
            value={signed(HEALTH_POINTS.shortSleep)}
          />
          <Row
            title={`Heart rate variability more than ${percent(1 - LOW_HRV_SHARE)} below your usual`}
            value={signed(HEALTH_POINTS.lowHrv)}
          />
          <Row
            title={`${EXERCISE_MINUTES} minutes or more of exercise`}
            value={signed(HEALTH_POINTS.exercise)}
          />
        </View>
      </Section>
    </>
  );
}

function Findings() {
  return (
    <>
      <Section title="Factors">
        <Text>
          {`A factor is how far one rating moved the day's strain, compared with your own ${BASELINE_DAYS} days before. Plus means harder than usual.`}
        </Text>
      </Section>

      <Section title="The trend">
        <Text>
          {`The last week's average score is compared with the week before. Up by ${TREND_POINTS} or more is rising, which is worse. Down by as much is falling. It needs ${TREND_MIN_SCORED_DAYS} scored days.`}
        </Text>
        <Text>If one hard day explains a rise, the app says so, unless your score is High.</Text>
        <Text>
          {`Strain can also build slowly, so the last four weeks are compared with the four before. Up by ${LONG_VIEW_POINTS} or more is climbing. Down by as much is easing.`}
        </Text>
      </Section>

      <Section title="Boosters and drainers">
        <Text>
          {`The days after you logged one are compared with the other days, over the last ${EFFECT_WINDOW_DAYS}. It matters if their strain differs by ${MATTERS_POINTS} points or more, with at least ${MIN_DAYS_EACH_SIDE} days of each.`}
        </Text>
        <Text>
          {`Chance often makes such a gap, so it starts as an early sign. A stricter test then looks at up to ${EVIDENCE_WINDOW_DAYS} days. It allows for the kind of day, how hard those days already were and how many things you track.`}
        </Text>
        <Text>
          A gap that passes is confirmed: a link, not proof of a cause. One that vanishes reads “Probably
          chance”.
        </Text>
      </Section>

      <Section title="Insights">
        <Text>
          {`Fixed rules look for a pattern after an evening check-in. You get at most one a day and ${INSIGHTS_A_WEEK} a week, and one that you dismiss stays away for ${DAYS_QUIET_AFTER_DISMISSAL} days.`}
        </Text>
      </Section>

      <Section title="Experiments">
        <Text>
          Chance picks your “do it” days, so a bad week that ends by itself cannot take the credit. At the
          end, the days after them are compared with the days after the others. About one useless action in
          twenty still seems to help.
        </Text>
      </Section>

      <Section title="What it is not" rows>
        <NotMedicalNotice />
      </Section>
    </>
  );
}
