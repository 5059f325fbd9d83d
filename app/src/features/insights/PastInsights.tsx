import { dateInWords, type LocalDate } from '@burnout/core/calendar';
import { answerChange, awaitsAnswer, suggestionById, titleOf } from '@burnout/core/insights';
import type { Insight } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import { useMayExperiment } from '../../data/findings';
import { useJournal, useJournalStore } from '../../data/journal';
import { Button, Folded, Row, Section, trySaving } from '../../ui';

/** What was tried, and the suggestions of cards that went unanswered. Neither repeats old figures. */
export function PastInsights({ insights, today }: { insights: readonly Insight[]; today: LocalDate }) {
  const unanswered = insights.filter((insight) => insight.state === 'new' && !awaitsAnswer(insight, today));
  const groups = [
    { title: 'Tried', items: insights.filter(({ state }) => state === 'tried') },
    { title: 'Earlier insights', items: unanswered },
  ];
  return groups
    .filter(({ items }) => items.length > 0)
    .map(({ title, items }) => (
      <Section key={title} title={title} rows>
        <Folded items={items} first={0} name={title.toLowerCase()}>
          {(insight) => <PastInsight key={insight.localDate} insight={insight} today={today} />}
        </Folded>
      </Section>
    ));
}

function PastInsight({ insight, today }: { insight: Insight; today: LocalDate }) {
  const store = useJournalStore();
  const about = `${titleOf(insight, useJournal().tags)} · ${dateInWords(insight.localDate, today)}`;
  const navigation = useNavigation();
  const suggestion = suggestionById(insight.suggestionId);
  const action = suggestion?.action;
  const testable = useMayExperiment() && suggestion?.daily;
  return (
    <Row
      title={action ?? about}
      detail={action && about}
      control={
        insight.state === 'tried' ? (
          testable && (
            <Button
              kind="quiet"
              label="Test it"
              spoken={`Test it: ${action}`}
              onPress={() => navigation.navigate('NewExperiment', { suggestion: suggestion.id })}
            />
          )
        ) : (
          <Button
            kind="quiet"
            label="Tried it"
            spoken={`Tried it: ${action ?? about}`}
            onPress={() => trySaving(store.save([answerChange(insight, 'tried', today)]))}
          />
        )
      }
    />
  );
}
