import { shortDate } from '@burnout/core/calendar';
import { geometryOf, ticksOf } from '@burnout/core/charts';
import { BANDS } from '@burnout/core/journal';
import { BAND_DETAILS } from '@burnout/core/scoring';
import {
  CONTRIBUTORS_FOR_SHARES,
  mediansOf,
  sharesNote,
  sharesWords,
  weekName,
  type GroupWeek,
} from '@burnout/core/teams';
import { useState } from 'react';
import { Text as FixedText, View } from 'react-native';
import { BandLabel, Inline, Section, space, Stack, Text, textWidth, themedStyles, useBandInks } from '..';
import { Picker, useWidth } from '../charts';
import { axisWord, GUTTER, TICK_ROW } from '../charts/Scale';

const HIGH_FIRST = [...BANDS].reverse();
const HEIGHT = 132;
const TICK_WIDTH = 49;
/** Narrower columns have no room for their numbers, which picking one still gives. */
const NARROWEST_NUMBERED = 16;
const KEY_STEPS = { ArrowDown: -1, ArrowUp: 1 };

const spoken = (week: GroupWeek) =>
  `${weekName(week)}: ${week.bandPct ? `${sharesWords(week.bandPct)}. ` : ''}${sharesNote(week)}`;

function Readout({ week }: { week: GroupWeek }) {
  const styles = useStyles();
  return (
    <Stack gap="s" aria-hidden>
      <View>
        <Text variant="strong">{weekName(week)}</Text>
        <Text variant="small" tone="soft">
          {sharesNote(week)}
        </Text>
      </View>
      <Inline wrap gap="xs" style={styles.shares}>
        {BANDS.map((band) => (
          <View key={band} style={styles.share}>
            <Text variant="small" tone="soft">
              {week.bandPct && 'about '}
              <Text variant="heading">{week.bandPct ? `${week.bandPct[band]}%` : '–'}</Text>
            </Text>
            <BandLabel band={band} />
          </View>
        ))}
      </Inline>
    </Stack>
  );
}

function Column({ week, picked, numbered }: { week: GroupWeek; picked: boolean; numbered: boolean }) {
  const styles = useStyles();
  const { bandPct } = week;
  return (
    <View style={[styles.column, picked && styles.picked]}>
      <View style={[styles.stack, numbered && styles.spaced, !bandPct && styles.withheld]}>
        {bandPct &&
          HIGH_FIRST.map(
            (band) =>
              bandPct[band] > 0 && <View key={band} style={[styles[band], { flex: bandPct[band] }]} />,
          )}
      </View>
      {numbered &&
        HIGH_FIRST.map((band) => (
          <FixedText key={band} allowFontScaling={false} style={styles.number}>
            {bandPct?.[band] ?? '·'}
          </FixedText>
        ))}
    </View>
  );
}

function Chart({ weeks }: { weeks: readonly GroupWeek[] }) {
  const styles = useStyles();
  const inks = useBandInks();
  const [width, measured] = useWidth();
  const [pickedWeek, setPickedWeek] = useState<string | null>(null);
  const chosen = weeks.findIndex(({ weekStart }) => weekStart === pickedWeek);
  const picked = chosen >= 0 ? chosen : weeks.map(({ bandPct }) => bandPct !== null).lastIndexOf(true);
  const step = width / weeks.length;
  const numbered = step >= NARROWEST_NUMBERED;
  return (
    <>
      <Readout week={weeks[picked]!} />
      <View {...measured} style={styles.plot}>
        <View aria-hidden style={styles.columns}>
          {weeks.map((week, at) => (
            <Column key={week.weekStart} week={week} picked={at === picked} numbered={numbered} />
          ))}
          <View style={styles.names}>
            {HIGH_FIRST.map((band) => (
              <FixedText key={band} allowFontScaling={false} style={[styles.number, styles.name, inks[band]]}>
                {BAND_DETAILS[band].name}
              </FixedText>
            ))}
          </View>
          {width > 0 &&
            ticksOf(geometryOf(width, HEIGHT, weeks.length), TICK_WIDTH).map(({ index, left }) => (
              <FixedText key={index} allowFontScaling={false} style={[styles.tick, { left }]}>
                {shortDate(weeks[index]!.weekStart)}
              </FixedText>
            ))}
        </View>
        <Picker
          label="Band shares"
          count={weeks.length}
          picked={picked}
          spoken={spoken(weeks[picked]!)}
          keySteps={KEY_STEPS}
          indexAt={(x) => Math.min(weeks.length - 1, Math.max(0, Math.floor(x / step)))}
          onPick={(at) => setPickedWeek(weeks[at]!.weekStart)}
        />
      </View>
    </>
  );
}

/** The share of people in each band, for closed weeks, oldest on the left. */
export function BandShares({ weeks }: { weeks: readonly GroupWeek[] }) {
  const closed = weeks.filter((week) => week.closed);
  if (mediansOf(weeks).length === 0) return null;
  return (
    <Section title="Band shares" aside="Per cent, in closed weeks">
      {closed.some((week) => week.bandPct) ? (
        <Chart weeks={closed} />
      ) : (
        <Text tone="soft">{`These appear when a week closes with at least ${CONTRIBUTORS_FOR_SHARES} contributors.`}</Text>
      )}
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  shares: { rowGap: space.m, marginBottom: space.xs },
  share: { flexGrow: 1, flexBasis: textWidth(128), maxWidth: textWidth(200) },
  plot: { marginLeft: GUTTER, paddingBottom: TICK_ROW + space.xs },
  columns: { flexDirection: 'row', pointerEvents: 'none' },
  column: { flex: 1, minWidth: 0, paddingVertical: space.xs },
  picked: { backgroundColor: theme.accentWash },
  // On paper, so that the picked column's wash does not tint the paler bands.
  stack: { height: HEIGHT, gap: 1, backgroundColor: theme.paper },
  spaced: { marginHorizontal: '12%', marginBottom: space.xs },
  withheld: { borderWidth: 1, borderColor: theme.rule },
  low: { backgroundColor: theme.band.low, opacity: 0.35 },
  watch: { backgroundColor: theme.band.watch, opacity: 0.45 },
  elevated: { backgroundColor: theme.band.elevated, opacity: 0.85 },
  high: { backgroundColor: theme.band.high },
  number: { fontSize: 11, lineHeight: 18, textAlign: 'center', color: theme.ink },
  names: { position: 'absolute', bottom: space.xs, left: -GUTTER - 10, width: GUTTER + 4 },
  name: { textAlign: 'right', fontWeight: '600' },
  tick: { ...axisWord, bottom: -TICK_ROW - space.xs, width: TICK_WIDTH, color: theme.soft },
}));
