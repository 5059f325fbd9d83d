import { addDays, DAY_KIND_NAMES, type LocalDate } from '@burnout/core/calendar';
import { counted } from '@burnout/core/journal';
import type { Period } from '@burnout/core/review';
import { DAYS_WATCHED, leaveEffects, leaveWords, strainByKind } from '@burnout/core/rota';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSchedule } from '../../data/clock';
import { useHistory } from '../../data/journal';
import { Folded, Row, Section, useTheme } from '../../ui';
import { DAY_KIND_GLYPHS } from '../../ui/day-kind-glyphs';

/** A period's strain on each kind of day, and what the leave in or just before it did to the score. */
export const KindsOfDay = memo(function KindsOfDay({ period, today }: { period: Period; today: LocalDate }) {
  const theme = useTheme();
  const schedule = useSchedule();
  const history = useHistory();
  const strains = strainByKind(schedule, history, period);
  const leave = leaveEffects(
    schedule,
    history,
    { ...period, first: addDays(period.first, -DAYS_WATCHED) },
    today,
  );
  return (
    <>
      {strains.length > 1 && (
        <Section title="Strain by kind of day" aside="Average, out of 100" rows>
          {strains.map(({ kind, days, mean }) => (
            <Row
              key={kind}
              icon={DAY_KIND_GLYPHS[kind]}
              title={`${DAY_KIND_NAMES[kind]}, ${counted(days, 'day')}`}
              value={String(mean)}
            >
              <View style={[styles.bar, styles.track, { backgroundColor: theme.rule }]}>
                <View style={[styles.bar, { width: `${mean}%`, backgroundColor: theme.soft }]} />
              </View>
            </Row>
          ))}
        </Section>
      )}
      {leave.length > 0 && (
        <Section title="After leave" rows>
          <Folded items={leave.map((effect) => leaveWords(effect, today))} first={2} name="spells of leave">
            {({ dates, sentence }) => (
              <Row key={dates} icon={DAY_KIND_GLYPHS.leave} title={sentence} detail={dates} />
            )}
          </Folded>
        </Section>
      )}
    </>
  );
});

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2 }, track: { marginTop: 4 } });
