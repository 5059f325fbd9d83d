import { BACKFILL_DAYS, datesEnding, onDate } from '@burnout/core/calendar';
import { tagLogChange } from '@burnout/core/tags';
import Plus from 'lucide-react-native/icons/plus';
import { useNearDayName, useNow } from '../../data/clock';
import { useJournal, useJournalStore } from '../../data/journal';
import { Chip, Inline, Section, trySaving } from '../../ui';

/** Logging for today, and as far back as a check-in can be filled in. */
export function RecentLogs({ tagId }: { tagId: string }) {
  const { days } = useJournal();
  const store = useJournalStore();
  const nameOf = useNearDayName();
  const dates = datesEnding(useNow().localDate, BACKFILL_DAYS + 1).reverse();
  return (
    <Section title="Log it for">
      <Inline wrap>
        {dates.map((date) => {
          const logged = onDate(days, date)?.tagIds.includes(tagId) ?? false;
          return (
            <Chip
              key={date}
              icon={Plus}
              label={nameOf(date)}
              checked={logged}
              onPress={() => trySaving(store.save([tagLogChange(tagId, date, !logged)]))}
            />
          );
        })}
      </Inline>
    </Section>
  );
}
