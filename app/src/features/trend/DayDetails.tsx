import {
  CHECK_IN_KINDS,
  CHECK_IN_NAMES,
  figure,
  isSlotOpen,
  longDate,
  onDate,
  type LocalDate,
  type Slot,
} from '@burnout/core/calendar';
import { goalTick, type Day, type Goal, type HealthDay, type Tag } from '@burnout/core/journal';
import { ALPHA, round } from '@burnout/core/scoring';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useNow } from '../../data/clock';
import { useHistory, useJournal, useJournalStore } from '../../data/journal';
import {
  BOTH_TEXTS_KEPT,
  BothTextsKept,
  Button,
  CHECK_IN_GLYPHS,
  CheckRow,
  FactorList,
  hoursAndMinutes,
  IconButton,
  Row,
  Section,
  space,
  Stack,
  TagRows,
  Text,
  trySaving,
} from '../../ui';
import { deletableEntries, ratingLines } from './day-entries';
import { DeleteEntries } from './DeleteEntries';

/** All that was entered on a date, and what the score made of it. */
export const DayDetails = memo(function DayDetails({ localDate }: { localDate: LocalDate }) {
  const navigation = useNavigation();
  const now = useNow();
  const journal = useJournal();
  const { days, tags } = journal;
  const history = useHistory();
  const rated = onDate(history.rated, localDate);
  const day = onDate(days, localDate) ?? { localDate, tagIds: [] };
  const entries = deletableEntries(day, journal);
  return (
    <Stack gap="xl">
      <CheckIns day={day} now={now} />
      {day.reflection && (
        <Section title="Reflection">
          {day.reflection.conflicted && <BothTextsKept />}
          <Text selectable>{day.reflection.text}</Text>
          <Button
            kind="quiet"
            icon={Pencil}
            label="Edit reflection"
            onPress={() => navigation.navigate('CheckIn', { localDate, kind: 'evening' })}
          />
        </Section>
      )}
      {day.goal && <DayGoal goal={day.goal} />}
      <LoggedTags tags={tags.filter(({ id }) => day.tagIds.includes(id))} />
      {rated && (
        <Section title="Factors" aside={`This day's strain: ${round(rated.strain)}`} rows>
          <FactorList history={history} rated={rated} />
          <Text variant="small" tone="soft" style={{ paddingTop: space.s }}>
            {`Points of the day's strain, of which ${ALPHA * 100}% reaches the score. Plus means more strain than usual.`}
          </Text>
        </Section>
      )}
      {day.health && <HealthSummary health={day.health} />}
      {entries.length > 0 && <DeleteEntries date={longDate(localDate, now.localDate)} entries={entries} />}
    </Stack>
  );
});

function CheckIns({ day, now }: { day: Day; now: Slot }) {
  const navigation = useNavigation();
  return (
    <Section title="Check-ins" rows>
      {CHECK_IN_KINDS.map((kind) => {
        const slot = { localDate: day.localDate, kind };
        const checkIn = day[kind];
        const open = isSlotOpen(slot, now);
        const missing = open || day.localDate < now.localDate ? 'Not entered' : 'Not open yet';
        return (
          <Row
            key={kind}
            icon={CHECK_IN_GLYPHS[kind]}
            title={CHECK_IN_NAMES[kind]}
            detail={checkIn ? ratingLines(checkIn) : missing}
            {...((open || checkIn) && {
              value: checkIn ? 'Edit' : 'Add',
              onPress: () => navigation.navigate('CheckIn', slot),
            })}
          />
        );
      })}
    </Section>
  );
}

function DayGoal({ goal }: { goal: Goal }) {
  const navigation = useNavigation();
  const store = useJournalStore();
  const edit = () => navigation.navigate('CheckIn', { localDate: goal.localDate, kind: 'morning' });
  return (
    <Section title="Goal" rows>
      <CheckRow
        title={goal.text}
        detail={goal.conflicted && BOTH_TEXTS_KEPT}
        checked={goal.done}
        onChange={(done) => trySaving(store.save([goalTick(goal, done)]))}
        control={<IconButton icon={Pencil} label="Edit goal" tone="soft" onPress={edit} />}
      />
    </Section>
  );
}

function LoggedTags({ tags }: { tags: Tag[] }) {
  if (tags.length === 0) return null;
  return (
    <Section title="Boosters and drainers" rows>
      <TagRows tags={tags} />
    </Section>
  );
}

function HealthSummary({ health }: { health: HealthDay }) {
  // A sleep, step count or HRV of 0 means that nothing was recorded.
  const figures = [
    ['Sleep', health.sleepMinutes && hoursAndMinutes(health.sleepMinutes)],
    ['Steps', health.steps && figure(health.steps)],
    ['Exercise', health.exerciseMinutes !== null && hoursAndMinutes(health.exerciseMinutes)],
    ['Heart rate variability', health.hrvMs && `${Math.round(health.hrvMs)} ms`],
  ] as const;
  const rows = figures.flatMap(([title, value]) =>
    value ? <Row key={title} title={title} value={value} /> : [],
  );
  return (
    rows.length > 0 && (
      <Section title="Health" rows>
        {rows}
      </Section>
    )
  );
}
