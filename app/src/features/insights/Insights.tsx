import { INSIGHTS_A_WEEK, insightsOf } from '@burnout/core/insights';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useDeferredValue, useMemo } from 'react';
import { useCards } from '../../data/cards';
import { useNow } from '../../data/clock';
import { useJournal } from '../../data/journal';
import { Columns, Note, Screen, Section, useWide } from '../../ui';
import { InsightCard } from './InsightCard';
import { JustAnswered } from './JustAnswered';
import { PastInsights } from './PastInsights';
import { Suggestions } from './Suggestions';
import { useGoalChoice } from './use-goal-choice';

export function Insights() {
  const journal = useJournal();
  const today = useNow().localDate;
  const insights = useMemo(() => insightsOf(journal), [journal]);
  const cards = useCards();
  const goal = useGoalChoice();
  // On a phone the cards fill the screen, so they are drawn first.
  const cardsFirst = !useWide() && cards.length > 0;
  const withSuggestions = useDeferredValue(true, !cardsFirst);
  return (
    <Screen full title="Insights" subtitle="Your own patterns, and one thing to try.">
      <Columns
        left={
          <>
            {cards.length > 0 ? (
              <Section title="What your days show" rows>
                {cards.map((card) => (
                  <InsightCard key={card.insight.localDate} card={card} today={today} goal={goal} />
                ))}
              </Section>
            ) : (
              <Note
                icon={Lightbulb}
                title={insights.length > 0 ? 'Nothing new' : 'No insights yet'}
                text={`One appears after an evening check-in when your days show a pattern, and never more than ${INSIGHTS_A_WEEK} a week. Most patterns take a few weeks to show, and logging boosters and drainers helps.`}
              />
            )}
            <JustAnswered insights={insights} today={today} />
            <PastInsights insights={insights} today={today} />
          </>
        }
        right={withSuggestions && <Suggestions today={today} goal={goal} />}
      />
      {goal.question}
    </Screen>
  );
}
