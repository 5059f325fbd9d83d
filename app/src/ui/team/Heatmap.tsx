import { shortDate, type LocalDate } from '@burnout/core/calendar';
import {
  departmentsOf,
  departmentsReading,
  POOL,
  RECENT_WEEKS,
  type Department,
  type TeamFigures,
} from '@burnout/core/teams';
import { bandOf } from '@burnout/core/scoring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { Text as FixedText, View } from 'react-native';
import {
  BandLabel,
  Folded,
  Icon,
  Inline,
  Section,
  space,
  Stack,
  Text,
  textWidth,
  themedStyles,
  Touchable,
  useWide,
} from '..';
import { valueWords } from '../charts';

const FIRST_TEAMS = 14;

interface LineProps {
  team: Department;
  columns: LocalDate[];
  onOpen: (id: number) => void;
}

function Line({ team, columns, onOpen }: LineProps) {
  const styles = useStyles();
  const wide = useWide();
  const name = team.retired ? `${team.name} (retired)` : team.name;
  const weeks = columns.map((column) => team.weeks.find(({ weekStart }) => weekStart === column));
  const newest = weeks[weeks.length - 1];
  const absence = !newest ? '' : team.id === POOL ? 'Nobody' : 'Pooled';
  const cells = (
    <View style={[styles.cells, wide && styles.grow]}>
      {weeks.map((week, at) => {
        const median = week?.medianScore ?? null;
        const band = median === null ? null : bandOf(median);
        return (
          <View
            key={at}
            style={[styles.cell, wide && styles.tall, band ? styles[band] : week && styles.withheld]}
          >
            <FixedText
              allowFontScaling={false}
              style={[styles.number, (band === 'elevated' || band === 'high') && styles.reversed]}
            >
              {median ?? (week ? '·' : '')}
            </FixedText>
          </View>
        );
      })}
    </View>
  );
  return (
    <Touchable
      onPress={() => onOpen(team.id)}
      aria-label={`${name}: ${team.latest === null ? absence || 'no figure' : valueWords(team.latest)}. Open the trend`}
      style={styles.line}
    >
      <Inline wrap={!wide} style={styles.top}>
        <Text style={wide ? styles.name : styles.nameAbove}>{name}</Text>
        {wide && cells}
        <Inline spread style={wide && styles.end}>
          {team.latest === null ? (
            <Text variant="small" tone="soft">
              {absence}
            </Text>
          ) : (
            <BandLabel band={bandOf(team.latest)} />
          )}
          <Icon glyph={ChevronRight} tone="soft" size={18} />
        </Inline>
      </Inline>
      {!wide && cells}
    </Touchable>
  );
}

function Dates({ columns }: { columns: LocalDate[] }) {
  const styles = useStyles();
  const wide = useWide();
  const date = (column: LocalDate) => (
    <FixedText key={column} allowFontScaling={false} style={[styles.date, wide && styles.grow]}>
      {shortDate(column)}
    </FixedText>
  );
  if (!wide)
    return (
      <Inline aria-hidden spread>
        {columns.filter((_, at) => at === 0 || at === columns.length - 1).map(date)}
      </Inline>
    );
  return (
    <Inline aria-hidden gap="m">
      <View style={styles.name} />
      <View style={[styles.cells, styles.grow]}>{columns.map(date)}</View>
      <View style={styles.end} />
    </Inline>
  );
}

/** Each team's median in the recent closed weeks, the most strained on top. */
export function Heatmap({ figures, onOpen }: { figures: TeamFigures; onOpen: (id: number) => void }) {
  const { columns, teams, reading } = useMemo(() => {
    const recent = { ...figures, weeks: figures.weeks.filter((week) => week.closed).slice(-RECENT_WEEKS) };
    return {
      columns: recent.weeks.map((week) => week.weekStart),
      teams: departmentsOf(recent),
      reading: departmentsReading(recent),
    };
  }, [figures]);
  if (teams.length === 0) return null;
  if (teams.every(({ weeks }) => weeks.length === 0)) {
    return (
      <Section title="Teams">
        <Text tone="soft">
          Each team's figures appear here when its first week closes, on Monday at 16:00 UTC.
        </Text>
      </Section>
    );
  }
  const pooled = teams.some(
    ({ id, weeks }) => id !== POOL && weeks.some(({ contributors }) => contributors === null),
  );
  return (
    <Section title="Teams" aside="Median score in closed weeks">
      {reading && (
        <Stack gap="xs">
          <Text variant="heading">{reading.headline}</Text>
          <Text tone="soft">{reading.detail}</Text>
        </Stack>
      )}
      <View>
        <Dates columns={columns} />
        <Folded items={teams} first={FIRST_TEAMS} name="teams">
          {(team) => <Line key={team.id} team={team} columns={columns} onOpen={onOpen} />}
        </Folded>
      </View>
      {pooled && (
        <Text variant="small" tone="soft">
          A dot is a week in which a team was pooled with others, so that nobody can be picked out.
        </Text>
      )}
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  line: { justifyContent: 'center', gap: space.xs, paddingVertical: 6 },
  name: { width: textWidth(170), maxWidth: '24%' },
  top: { columnGap: space.m, rowGap: 0 },
  nameAbove: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(120) },
  end: { width: textWidth(104), maxWidth: '22%' },
  grow: { flex: 1, minWidth: 0 },
  cells: { flexDirection: 'row', gap: 2 },
  cell: {
    flex: 1,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  tall: { height: 32 },
  // The two higher bands are solid, so that they stand out without their hue.
  low: { backgroundColor: theme.bandWash.low },
  watch: { backgroundColor: theme.bandWash.watch },
  elevated: { backgroundColor: theme.band.elevated },
  high: { backgroundColor: theme.band.high },
  withheld: { borderColor: theme.rule },
  number: { fontSize: 12, color: theme.ink },
  reversed: { color: theme.paper, fontWeight: '600' },
  date: { fontSize: 11, color: theme.soft, textAlign: 'center' },
}));
