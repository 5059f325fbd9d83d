import type { LocalDate } from '@burnout/core/calendar';
import { answerChange, answerDateOf, DAYS_QUIET_AFTER_DISMISSAL, titleOf } from '@burnout/core/insights';
import type { Insight } from '@burnout/core/journal';
import { useJournal, useJournalStore } from '../../data/journal';
import { Button, Row, trySaving } from '../../ui';

/** Today's dismissals, which can be taken back until the day ends. */
export function JustAnswered({ insights, today }: { insights: readonly Insight[]; today: LocalDate }) {
  const store = useJournalStore();
  const { tags } = useJournal();
  return insights
    .filter((insight) => insight.state === 'dismissed' && answerDateOf(insight) === today)
    .map((insight) => (
      <Row
        key={insight.localDate}
        title={titleOf(insight, tags)}
        detail={`Dismissed for ${DAYS_QUIET_AFTER_DISMISSAL} days`}
        control={
          <Button
            kind="quiet"
            label="Undo"
            spoken={`Undo dismissing ${titleOf(insight, tags)}`}
            onPress={() => trySaving(store.save([answerChange(insight, 'new', today)]))}
          />
        }
      />
    ));
}
