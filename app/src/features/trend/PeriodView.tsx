import { between } from '@burnout/core/calendar';
import { BANDS, counted, type Band } from '@burnout/core/journal';
import { dayScores, trimmedToHistory, measureWords, periodWords, tallyOf } from '@burnout/core/review';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSchedule } from '../../data/clock';
import { useHistory, useJournal } from '../../data/journal';
import { BandLabel, BelowTheFold, Inline, Stack, Text, textWidth } from '../../ui';
import type { PageProps } from './chart-points';
import { LensPicker, type Lens } from './Lens';
import { MeasureLine } from './MeasureLine';
import { ScoreLine } from './ScoreLine';
import { Year } from './Year';

/** One page: what it shows in words, its picture, and its days by band. */
export function PeriodView({ period, today, ...pick }: Omit<PageProps, 'marking' | 'kinds'>) {
  const history = useHistory();
  const { days, tags, complete } = useJournal();
  const schedule = useSchedule();
  const [lens, setLens] = useState<Lens>({ measure: null, tagId: null });
  const { measure, tagId } = lens;

  const { drawn, scores, words, tally } = useMemo(() => {
    const isGrid = period.span === 'year' && !measure;
    const drawn = complete && !isGrid ? trimmedToHistory(period, days[0]!.localDate) : period;
    return {
      drawn,
      scores: dayScores(history, drawn),
      words: measure
        ? { ...measureWords(days, period, measure, today), trend: null }
        : periodWords(schedule, history, period, today),
      tally: tallyOf(history, period),
    };
  }, [schedule, history, days, complete, period, measure, today]);
  const marking = useMemo(() => {
    const tag = tags.find(({ id }) => id === tagId);
    if (!tag) return null;
    const logged = between(days, period.first, period.last).filter((day) => day.tagIds.includes(tag.id));
    return { name: tag.name, dates: new Set(logged.map(({ localDate }) => localDate)) };
  }, [days, tags, tagId, period]);

  const page = { ...pick, period: drawn, today, marking, kinds: schedule };
  const ScorePicture = period.span === 'year' ? Year : ScoreLine;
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
      <LensPicker lens={lens} today={today} onChange={setLens} />
      {measure ? <MeasureLine {...page} measure={measure} /> : <ScorePicture {...page} scores={scores} />}
      <BelowTheFold>{!measure && tally.scoredDays > 0 && <BandDays days={tally.bandDays} />}</BelowTheFold>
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
