import { DAY_KIND_NAMES, kindOf, weekdayName, type DayKind, type LocalDate } from '@burnout/core/calendar';
import { markChanges, unmarkChanges } from '@burnout/core/rota';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo } from 'react';
import { useSchedule } from '../../data/clock';
import { useJournalStore } from '../../data/journal';
import { Chip, IconButton, Inline, Section, toast, trySaving } from '../../ui';
import { DAY_KIND_GLYPHS } from '../../ui/day-kind-glyphs';

const NOT_WORKING = ['off', 'leave', 'sick'] as const;

export const KindOfDay = memo(function KindOfDay({ today }: { today: LocalDate }) {
  const navigation = useNavigation();
  const store = useJournalStore();
  const schedule = useSchedule();
  const current = kindOf(schedule, today);
  const toggle = async (kind: DayKind) => {
    const changes =
      kind === current ? unmarkChanges(schedule, today, kind) : markChanges(schedule, [today], kind);
    // Unmarking a night can end the day at once, which hides the ticked chip, so a toast confirms it.
    if ((await trySaving(store.save(changes))) && current === 'night')
      toast(`${weekdayName(today)} marked as ${DAY_KIND_NAMES[kind].toLowerCase()}`);
  };
  return (
    <Section title="Not working today?">
      <Inline wrap>
        {NOT_WORKING.map((kind) => (
          <Chip
            key={kind}
            icon={DAY_KIND_GLYPHS[kind]}
            label={DAY_KIND_NAMES[kind]}
            checked={kind === current}
            onPress={() => toggle(kind)}
          />
        ))}
        <IconButton
          icon={CalendarDays}
          label="Work and leave calendar"
          onPress={() => navigation.navigate('WorkAndLeave')}
        />
      </Inline>
    </Section>
  );
});
