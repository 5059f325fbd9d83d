import { longDate, type LocalDate } from '@burnout/core/calendar';
import { answerChange, titleOf } from '@burnout/core/insights';
import type { Insight } from '@burnout/core/journal';
import { useJournal, useJournalStore } from '../../data/journal';
import { Button, Folded, Row, Section, space, Text, trySaving } from '../../ui';

/** What was tried, and the cards that went unanswered until their numbers were old. */
export function PastInsights({ insights, today }: { insights: readonly Insight[]; today: LocalDate }) {
  const store = useJournalStore();
  const { tags } = useJournal();
  const groups = [
    { title: 'Tried', first: 2, items: insights.filter(({ state }) => state === 'tried') },
    { title: 'Earlier insights', first: 0, items: insights.filter(({ state }) => state === 'new') },
  ];
  return groups
    .filter(({ items }) => items.length > 0)
    .map(({ title, first, items }) => (
      <Section key={title} title={title} rows>
        <Folded items={items} first={first} name={title.toLowerCase()}>
          {(insight) => (
            <Row key={insight.localDate} title={insight.suggestion}>
              <Text variant="small" tone="soft" style={{ marginTop: space.xs }}>
                {`${titleOf(insight, tags)}, as of ${longDate(insight.localDate, today)}. ${insight.pattern}`}
              </Text>
              {insight.state === 'new' && (
                <Button
                  kind="quiet"
                  label="Tried it"
                  onPress={() => trySaving(store.save([answerChange(insight, 'tried', today)]))}
                />
              )}
            </Row>
          )}
        </Folded>
      </Section>
    ));
}
