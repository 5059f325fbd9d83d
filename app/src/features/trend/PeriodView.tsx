import { BANDS, counted, type Band } from '@burnout/core/journal';
import { dayScores, periodWords, tallyOf } from '@burnout/core/review';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHistory } from '../../data/journal';
import { BandLabel, Inline, Stack, Text, textWidth } from '../../ui';
import { ScoreLine } from './ScoreLine';
import type { PageProps } from './chart-points';
import { Year } from './Year';

/** One page: what it shows in words, its picture, and its days by band. */
export function PeriodView(props: PageProps) {
  const { period, today } = props;
  const history = useHistory();
  const { scores, words, tally } = useMemo(
    () => ({
      scores: dayScores(history, period),
      words: periodWords(history, period, today),
      tally: tallyOf(history, period),
    }),
    [history, period, today],
  );
  return (
    <>
      <Stack gap="xs">
        <Text variant="heading" level={2}>
          {words.headline}
        </Text>
        {words.detail ? (
          <Text variant="small" tone="soft">
            {words.detail}
          </Text>
        ) : null}
        {words.trend && <Text variant="small">{words.trend}</Text>}
      </Stack>
      {period.span === 'year' ? (
        <Year {...props} scores={scores} />
      ) : (
        <ScoreLine {...props} scores={scores} />
      )}
      {tally.scoredDays > 0 && <BandDays days={tally.bandDays} />}
    </>
  );
}

/** In pairs, so that a narrow screen breaks them two and two. */
function BandDays({ days }: { days: Record<Band, number> }) {
  return (
    <Inline wrap>
      {[BANDS.slice(0, 2), BANDS.slice(2)].map((pair) => (
        <Inline key={pair[0]} style={styles.pair}>
          {pair.map((band) => (
            <View key={band} accessible style={styles.band}>
              <BandLabel band={band} />
              <Text variant="small" tone="soft">
                {counted(days[band], 'day')}
              </Text>
            </View>
          ))}
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, flexShrink: 1, flexWrap: 'wrap' },
  band: { flexGrow: 1, width: textWidth(92) },
});
