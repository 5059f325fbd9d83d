import { formatDate, DAY_KIND_NAMES, weekdayName, type LocalDate } from '@burnout/core/calendar';
import { isUsualWeek, type WeekReview } from '@burnout/core/review';
import { bandOf, round } from '@burnout/core/scoring';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space, Text, Touchable, useTheme } from '../../ui';
import { valueWords } from '../../ui/charts';

const TALLEST = 96;

/** Each day's strain as a bar that opens the day. */
export function WeekBars({ strains, today }: { strains: WeekReview['strains']; today: LocalDate }) {
  const navigation = useNavigation();
  const theme = useTheme();
  // Working Monday to Friday goes without saying.
  const anyKind = !isUsualWeek(strains);
  return (
    <View role="group" aria-label="Strain by day" style={styles.week}>
      {strains.map(({ localDate, strain, kind }) => {
        const value = strain === null ? null : round(strain);
        const kindName = kind && DAY_KIND_NAMES[kind];
        const missing = localDate > today ? 'still to come' : 'no check-in';
        return (
          <Touchable
            key={localDate}
            aria-label={`${weekdayName(localDate)}${kindName ? ` (${kindName})` : ''}: ${value === null ? missing : valueWords(value)}`}
            disabled={localDate > today}
            onPress={() => navigation.navigate('Day', { localDate })}
            style={styles.day}
          >
            <View style={[styles.plot, { borderColor: theme.edge }]}>
              <Text variant="small" tone="soft" maxFontSizeMultiplier={1.2}>
                {value ?? '–'}
              </Text>
              {value !== null && (
                <View
                  style={[
                    styles.bar,
                    { height: 2 + (TALLEST * value) / 100, backgroundColor: theme.band[bandOf(value)] },
                  ]}
                />
              )}
            </View>
            <Text variant="small" tone="soft" center maxFontSizeMultiplier={1.2}>
              {formatDate(localDate, 'shortWeekday')}
            </Text>
            {anyKind && (
              <Text variant="small" tone="soft" center numberOfLines={1} maxFontSizeMultiplier={1}>
                {kindName ?? '\u00a0'}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  // Seven full-size targets do not fit across the narrowest phone.
  day: { flex: 1, minWidth: 0, justifyContent: 'flex-end', gap: space.xs },
  plot: { alignItems: 'center', borderBottomWidth: 1 },
  bar: { width: 20, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
