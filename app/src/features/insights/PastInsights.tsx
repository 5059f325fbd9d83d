import { dateInWords, type LocalDate } from '@burnout/core/calendar';
import { answerChange, titleOf } from '@burnout/core/insights';
import type { Insight } from '@burnout/core/journal';
import { useState } from 'react';
import { useJournal, useJournalStore } from '../../data/journal';
import { Button, Folded, Row, Section, space, Stack, Text, trySaving } from '../../ui';

/** What was tried, and the cards that went unanswered until their numbers were old. */
export function PastInsights({ insights, today }: { insights: readonly Insight[]; today: LocalDate }) {
  const groups = [
    { title: 'Tried', first: 2, items: insights.filter(({ state }) => state === 'tried') },
    { title: 'Earlier insights', first: 0, items: insights.filter(({ state }) => state === 'new') },
  ];
  return groups
    .filter(({ items }) => items.length > 0)
    .map(({ title, first, items }) => (
      <Section key={title} title={title} rows>
        <Folded items={items} first={first} name={title.toLowerCase()}>
          {(insight) => <PastInsight key={insight.localDate} insight={insight} today={today} />}
        </Folded>
      </Section>
    ));
}

/** Its numbers are old, so they wait behind a tap. */
function PastInsight({ insight, today }: { insight: Insight; today: LocalDate }) {
  const store = useJournalStore();
  const { tags } = useJournal();
  const [expanded, setExpanded] = useState(false);
  return (
    <>
      <Row
        title={insight.suggestion}
        detail={`${titleOf(insight, tags)} · ${dateInWords(insight.localDate, today)}`}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && (
        <Stack gap="xs" style={{ paddingVertical: space.m, paddingLeft: space.l }}>
          <Text variant="small">{insight.pattern}</Text>
          {insight.state === 'new' && (
            <Button
              kind="quiet"
              label="Tried it"
              onPress={() => trySaving(store.save([answerChange(insight, 'tried', today)]))}
            />
          )}
        </Stack>
      )}
    </>
  );
}
