import { shortDate } from '@burnout/core/calendar';
import { BANDS, counted } from '@burnout/core/journal';
import { BAND_DETAILS } from '@burnout/core/scoring';
import { CONTRIBUTORS_FOR_SHARES, weekName, whyNoShares, type TeamWeek } from '@burnout/core/teams';
import { StyleSheet, View } from 'react-native';
import { BandLabel, Inline, Section, space, Stack, Text, useTheme } from '..';

/** A narrower part has no room for its number, which a screen reader and the CSV still give. */
const NARROWEST_NUMBERED = 10;

type Shares = NonNullable<TeamWeek['bandPct']>;

function Bar({ shares }: { shares: Shares }) {
  const theme = useTheme();
  const spoken = BANDS.map((band) => `${BAND_DETAILS[band].name} ${shares[band]}%`).join(', ');
  return (
    <View accessible role="img" aria-label={spoken} style={styles.bar}>
      {BANDS.filter((band) => shares[band] > 0).map((band) => (
        <View
          key={band}
          style={[
            styles.part,
            { flex: shares[band], backgroundColor: theme.bandWash[band], borderColor: theme.band[band] },
          ]}
        >
          {shares[band] >= NARROWEST_NUMBERED && (
            <Text numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.number}>
              {shares[band]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

function Latest({ week, shares }: { week: TeamWeek; shares: Shares }) {
  return (
    <Stack gap="s">
      <Text variant="small" tone="soft">
        {`${weekName(week)}, ${counted(week.contributors, 'contributor')}`}
      </Text>
      <Inline wrap gap="xs">
        {BANDS.map((band) => (
          <View key={band} style={styles.share}>
            <Text variant="heading">{`${shares[band]}%`}</Text>
            <BandLabel band={band} />
          </View>
        ))}
      </Inline>
    </Stack>
  );
}

/** The share of the team in each band, for closed weeks, newest first. */
export function BandShares({ weeks }: { weeks: readonly TeamWeek[] }) {
  const closed = weeks.filter((week) => week.closed).reverse();
  const latest = closed.find((week) => week.bandPct);
  const everEnough = closed.some((week) => week.contributors >= CONTRIBUTORS_FOR_SHARES);
  return (
    <Section title="Band shares" aside="Closed weeks">
      {latest?.bandPct && <Latest week={latest} shares={latest.bandPct} />}
      {everEnough ? (
        <Stack gap="s" role="list">
          {closed.map((week) => (
            <Inline key={week.weekStart} role="listitem">
              <View>
                {/* The widest date, unseen, so that the bars line up at any text size. */}
                <Text variant="small" aria-hidden style={styles.spacer}>
                  30 May
                </Text>
                <Text variant="small" tone="soft">
                  {shortDate(week.weekStart)}
                </Text>
              </View>
              {week.bandPct ? (
                <Bar shares={week.bandPct} />
              ) : (
                <Text variant="small" tone="soft">
                  {whyNoShares(week)}
                </Text>
              )}
            </Inline>
          ))}
        </Stack>
      ) : (
        <Text tone="soft">
          {`These appear when a week closes with at least ${CONTRIBUTORS_FOR_SHARES} contributors. In a smaller group, percentages are head counts and could point to a person.`}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', gap: 2, minHeight: 20 },
  part: { alignItems: 'center', justifyContent: 'center', borderBottomWidth: 3, overflow: 'hidden' },
  number: { fontSize: 12, lineHeight: 20, fontWeight: '600' },
  spacer: { height: 0, opacity: 0, paddingRight: space.xs },
  share: { flexGrow: 1, paddingBottom: space.xs },
});
