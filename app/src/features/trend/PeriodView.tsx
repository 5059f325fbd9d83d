import { BANDS, counted } from '@burnout/core/journal';
import { dayScores, periodWords, tallyOf } from '@burnout/core/review';
import { useMemo } from 'react';
import { useHistory } from '../../data/journal';
import { BandLabel, Inline, Row, Section, Stack, Text } from '../../ui';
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
      </Stack>
      {period.span === 'year' ? (
        <Year {...props} scores={scores} />
      ) : (
        <ScoreLine {...props} scores={scores} />
      )}
      {tally.scoredDays > 0 && (
        <Section title="Days in each band">
          <Inline wrap spread>
            {BANDS.map((band) => (
              <Stack key={band} accessible gap="xs">
                <BandLabel band={band} />
                <Text variant="small">{counted(tally.bandDays[band], 'day')}</Text>
              </Stack>
            ))}
          </Inline>
        </Section>
      )}
      {words.trend && (
        <Section title="This week" rows>
          <Row title={words.trend.headline} detail={words.trend.detail} />
        </Section>
      )}
    </>
  );
}
