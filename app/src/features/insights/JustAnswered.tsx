import type { LocalDate } from '@burnout/core/calendar';
import {
  answerChange,
  answerDateOf,
  DAYS_QUIET_AFTER_DISMISSAL,
  suggestionById,
  tagIdOf,
  titleOf,
} from '@burnout/core/insights';
import type { Insight } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMayExperiment } from '../../data/findings';
import { useJournal, useJournalStore } from '../../data/journal';
import { Button, Inline, Note, trySaving } from '../../ui';

/** Today's answers, which can be taken back until the day ends. What was tried leads on to an experiment. */
export function JustAnswered({ insights, today }: { insights: readonly Insight[]; today: LocalDate }) {
  return insights
    .filter((insight) => insight.state !== 'new' && answerDateOf(insight) === today)
    .map((insight) => <Answered key={insight.localDate} insight={insight} today={today} />);
}

function Answered({ insight, today }: { insight: Insight; today: LocalDate }) {
  const navigation = useNavigation();
  const store = useJournalStore();
  const mayExperiment = useMayExperiment();
  const title = titleOf(insight, useJournal().tags);
  const suggestion = suggestionById(insight.suggestionId);
  const tried = insight.state === 'tried';
  const source = { suggestion: suggestion?.id, tag: tagIdOf(insight) ?? undefined };
  return (
    <Note
      icon={tried ? Check : EyeOff}
      text={
        tried
          ? `Tried: ${suggestion?.action ?? title}`
          : `Dismissed for ${DAYS_QUIET_AFTER_DISMISSAL} days: ${title}`
      }
    >
      <Inline wrap gap="l" style={{ rowGap: 0 }}>
        {tried && mayExperiment && (
          <Button
            kind="quiet"
            label={suggestion?.daily ? 'Find out if it helps' : 'Find out what helps'}
            onPress={() => navigation.navigate('NewExperiment', source)}
          />
        )}
        <Button
          kind="quiet"
          label="Undo"
          spoken={`Undo: ${title}`}
          onPress={() => trySaving(store.save([answerChange(insight, 'new', today)]))}
        />
      </Inline>
    </Note>
  );
}
