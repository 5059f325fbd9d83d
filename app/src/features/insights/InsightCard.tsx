import type { LocalDate } from '@burnout/core/calendar';
import { answerChange, tagIdOf, type Card } from '@burnout/core/insights';
import type { Insight } from '@burnout/core/journal';
import { EVIDENCE_NAMES } from '@burnout/core/tags';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useJournalStore } from '../../data/journal';
import { Badge, Button, Dialog, Inline, space, Stack, Text, trySaving, useTheme } from '../../ui';
import { Advice } from './Advice';
import type { GoalChoice } from './use-goal-choice';

export function InsightCard({ card, today, goal }: { card: Card; today: LocalDate; goal: GoalChoice }) {
  const { insight, title, evidence } = card;
  const theme = useTheme();
  const navigation = useNavigation();
  const store = useJournalStore();
  const [asked, setAsked] = useState(false);
  const answer = (state: Insight['state']) => trySaving(store.save([answerChange(insight, state, today)]));
  return (
    <Stack role="article" aria-label={title} style={[styles.card, { borderColor: theme.rule }]}>
      <Stack gap="xs">
        <Text variant="heading" level={3}>
          {title}
        </Text>
        <Text>{card.pattern}</Text>
        <Inline wrap gap="l">
          {evidence && (
            <Stack>
              <Badge text={EVIDENCE_NAMES[evidence]} strong={evidence === 'confirmed'} />
            </Stack>
          )}
          <Button kind="quiet" label="How sure?" onPress={() => setAsked(true)} />
          {card.kind === 'highWeek' && (
            <Button kind="quiet" label="Find support" onPress={() => navigation.navigate('Support')} />
          )}
        </Inline>
      </Stack>
      <Advice card={card} goal={goal} />
      <Inline wrap gap="l">
        <Button icon={Check} label="Tried it" onPress={() => answer('tried')} />
        <Button kind="quiet" label="Dismiss" onPress={() => answer('dismissed')} />
      </Inline>
      {asked && <HowSure card={card} onClose={() => setAsked(false)} />}
    </Stack>
  );
}

function HowSure({ card, onClose }: { card: Card; onClose: () => void }) {
  const navigation = useNavigation();
  const id = tagIdOf(card.insight);
  const seeDays = (id: string) => {
    onClose();
    navigation.navigate('Tag', { id });
  };
  return (
    <Dialog
      title="How sure?"
      text={card.basis}
      action={id ? { label: 'See the days', onPress: () => seeDays(id) } : undefined}
      cancelLabel="Close"
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.l, borderBottomWidth: 1 },
});
