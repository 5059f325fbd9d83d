import { longDate, type LocalDate } from '@burnout/core/calendar';
import {
  answerChange,
  DAYS_QUIET_AFTER_DISMISSAL,
  kindOf,
  suggestionById,
  tagIdOf,
  titleOf,
} from '@burnout/core/insights';
import type { Insight } from '@burnout/core/journal';
import { EVIDENCE_NAMES, evidenceSinceSentence, type Evidence } from '@burnout/core/tags';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { useJournal, useJournalStore } from '../../data/journal';
import { useTagEffects } from '../../data/tag-effects';
import { Badge, Button, Inline, RADIUS, space, Stack, Text, toast, trySaving, useTheme } from '../../ui';
import { GoalChip } from './GoalChip';
import type { GoalChoice } from './use-goal-choice';

const ANSWERED = {
  tried: 'Noted. It is now under Tried.',
  dismissed: `Dismissed. It will not come up for ${DAYS_QUIET_AFTER_DISMISSAL} days.`,
};

export function InsightCard({
  insight,
  today,
  goal,
}: {
  insight: Insight;
  today: LocalDate;
  goal: GoalChoice;
}) {
  const theme = useTheme();
  const navigation = useNavigation();
  const store = useJournalStore();
  const { tags } = useJournal();
  const title = titleOf(insight, tags);
  const tagId = tagIdOf(insight);
  const suggestion = suggestionById(insight.suggestionId);
  const answer = async (state: keyof typeof ANSWERED) => {
    if (await trySaving(store.save([answerChange(insight, state, today)]))) toast(ANSWERED[state]);
  };
  return (
    <Stack role="article" aria-label={title} style={[styles.card, { borderColor: theme.rule }]}>
      <Stack gap="xs">
        <Text variant="heading" level={3}>
          {title}
        </Text>
        <Inline wrap>
          {insight.evidence && (
            <Badge text={EVIDENCE_NAMES[insight.evidence]} strong={insight.evidence === 'confirmed'} />
          )}
          <Text variant="small" tone="soft">{`As of ${longDate(insight.localDate, today)}`}</Text>
        </Inline>
      </Stack>
      <Stack gap="xs">
        <Text>{insight.pattern}</Text>
        {tagId && insight.evidence && <EvidenceSince tagId={tagId} earlier={insight.evidence} />}
        {tagId && tags.some(({ id }) => id === tagId) && (
          <Button
            kind="quiet"
            label="See the days"
            onPress={() => navigation.navigate('Tag', { id: tagId })}
          />
        )}
        {kindOf(insight) === 'highWeek' && (
          <Button kind="quiet" label="Find support" onPress={() => navigation.navigate('Support')} />
        )}
      </Stack>
      <Stack gap="xs" style={[styles.suggestion, { backgroundColor: theme.wash }]}>
        <Inline spread wrap>
          <Text
            variant="label"
            tone="soft"
          >{`One thing to try${suggestion ? ` · ${suggestion.minutes} min` : ''}`}</Text>
          {suggestion && <GoalChip text={suggestion.action} goal={goal} />}
        </Inline>
        <Text>{insight.suggestion}</Text>
      </Stack>
      <Inline wrap gap="l">
        <Button icon={Check} label="Tried it" onPress={() => answer('tried')} />
        <Button kind="quiet" label="Dismiss" onPress={() => answer('dismissed')} />
      </Inline>
    </Stack>
  );
}

/** A card keeps the numbers of its date, and must not contradict the tag's own page unremarked. */
function EvidenceSince({ tagId, earlier }: { tagId: string; earlier: Evidence }) {
  const found = useTagEffects().find(({ tag }) => tag.id === tagId);
  const sentence = found && evidenceSinceSentence(earlier, found);
  return sentence ? <Text variant="strong">{sentence}</Text> : null;
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.l, borderBottomWidth: 1 },
  suggestion: { padding: space.m, borderRadius: RADIUS },
});
