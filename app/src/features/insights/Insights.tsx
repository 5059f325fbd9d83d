import type { LocalDate } from '@burnout/core/calendar';
import { insightsOf, lowestRatingLately } from '@burnout/core/insights';
import { RATING_NAMES } from '@burnout/core/journal';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useMemo } from 'react';
import { useCards } from '../../data/findings';
import { useNow } from '../../data/clock';
import { useJournal } from '../../data/journal';
import { Columns, Folded, Note, Screen, Section, useWide } from '../../ui';
import { Experiments } from './Experiments';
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
  const wide = useWide();
  const tried = (
    <>
      <Experiments today={today} />
      <PastInsights insights={insights} today={today} />
    </>
  );
  return (
    <Screen full title="Insights">
      <Columns
        left={
          <>
            <JustAnswered insights={insights} today={today} />
            {cards.length > 0 ? (
              <Section title="What your days show" rows>
                <Folded items={cards} first={1} name="insights">
                  {(card) => (
                    <InsightCard key={card.insight.localDate} card={card} today={today} goal={goal} />
                  )}
                </Folded>
              </Section>
            ) : (
              <NoCard first={insights.length === 0} today={today} />
            )}
            {wide && tried}
          </>
        }
        right={
          <>
            <Suggestions goal={goal} except={cards[0]?.suggestion} />
            {!wide && tried}
          </>
        }
      />
      {goal.question}
    </Screen>
  );
}

/** Until a pattern stands out, the week's lowest rating is somewhere to start. */
function NoCard({ first, today }: { first: boolean; today: LocalDate }) {
  const lowest = lowestRatingLately(useJournal(), today);
  if (!lowest)
    return (
      <Note
        icon={Lightbulb}
        title={first ? 'No insights yet' : 'Nothing new'}
        text="A pattern appears here after an evening check-in. Most take a few weeks to show."
      />
    );
  return (
    <Note
      icon={Lightbulb}
      title={`A place to start: ${RATING_NAMES[lowest.key].toLowerCase()}`}
      text={`It was your lowest rating over the last 7 days. A pattern appears here when one stands out.`}
    />
  );
}
