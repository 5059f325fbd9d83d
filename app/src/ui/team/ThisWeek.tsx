import { shortDate, addDays } from '@burnout/core/calendar';
import { counted } from '@burnout/core/journal';
import { bandOf, CHECK_INS_FOR_A_SCORE } from '@burnout/core/scoring';
import { CONTRIBUTORS_FOR_A_MEDIAN, medianNote, type TeamFigures } from '@burnout/core/teams';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BandLabel, Inline, Note, Section, space, Text, textWidth } from '..';

function Figure({ name, value, children }: { name: string; value: number; children?: ReactNode }) {
  return (
    <View role="group" aria-label={name} style={styles.figure}>
      <Inline wrap gap="m">
        <Text variant="figure">{value}</Text>
        {children}
      </Inline>
      <Text variant="small" tone="soft">
        {name}
      </Text>
    </View>
  );
}

export function ThisWeek({
  figures: { memberCount, contributorsThisWeek, weeks },
}: {
  figures: TeamFigures;
}) {
  const week = weeks[weeks.length - 1];
  if (!week) return null;
  const missing = CONTRIBUTORS_FOR_A_MEDIAN - contributorsThisWeek;
  const counting = `A new member counts once they have made ${CHECK_INS_FOR_A_SCORE} check-ins.`;
  const earlier = weeks.some(({ medianScore }) => medianScore !== null) ? ' Earlier weeks are below.' : '';
  return (
    <Section
      title="This week"
      aside={`${shortDate(week.weekStart)} to ${shortDate(addDays(week.weekStart, 6))}`}
    >
      <View style={styles.figures}>
        {week.medianScore !== null && (
          <Figure name="Median score so far" value={week.medianScore}>
            <BandLabel band={bandOf(week.medianScore)} />
          </Figure>
        )}
        <View style={[styles.figures, styles.counts]}>
          <Figure name="Members" value={memberCount} />
          <Figure name="Contributors this week" value={contributorsThisWeek} />
        </View>
      </View>
      {week.medianScore === null ? (
        <Note
          icon={EyeOff}
          title="Not enough participants to display trends."
          text={`This week's median needs ${counted(missing, 'more contributor')}, so that nobody can be picked out. ${counting}${earlier}`}
        />
      ) : (
        <Text variant="small" tone="soft">
          {`${medianNote(week)}. The median updates once ${CONTRIBUTORS_FOR_A_MEDIAN} people have added or changed their figure.`}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.m },
  counts: { flexGrow: 2, flexShrink: 1 },
  figure: { flexGrow: 1, maxWidth: textWidth(240) },
});
