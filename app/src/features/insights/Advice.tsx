import type { Card } from '@burnout/core/insights';
import type { TagTheme } from '@burnout/core/journal';
import { themeOf } from '@burnout/core/tags';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMayExperiment } from '../../data/findings';
import { useJournalStore } from '../../data/journal';
import { Button, Inline, RADIUS, space, Stack, TagThemeDialog, Text, trySaving, useTheme } from '../../ui';
import { GoalChip } from './GoalChip';
import { SuggestionDialog } from './SuggestionRow';
import type { GoalChoice } from './use-goal-choice';

/** A card's one suggestion. */
export function Advice({ card: { suggestion, purpose, tag }, goal }: { card: Card; goal: GoalChoice }) {
  const navigation = useNavigation();
  const store = useJournalStore();
  const mayExperiment = useMayExperiment();
  const [open, setOpen] = useState<'script' | 'theme' | null>(null);
  const close = () => setOpen(null);
  const saveTheme = async (theme: TagTheme) => {
    if (tag && (await trySaving(store.save([{ table: 'tags', put: { ...tag, theme } }])))) close();
  };
  return (
    <Stack gap="xs" style={{ padding: space.m, borderRadius: RADIUS, backgroundColor: useTheme().wash }}>
      <Text variant="label" tone="soft">{`${purpose} · ${suggestion.minutes} min`}</Text>
      <Text>{`${suggestion.action}. ${suggestion.how}`}</Text>
      <Inline wrap gap="l" style={{ rowGap: 0, marginTop: space.xs }}>
        <GoalChip text={suggestion.action} goal={goal} />
        {suggestion.script && <Button kind="quiet" label="What to say" onPress={() => setOpen('script')} />}
        {suggestion.daily && mayExperiment && (
          <Button
            kind="quiet"
            label="Find out if it helps"
            onPress={() => navigation.navigate('NewExperiment', { suggestion: suggestion.id, tag: tag?.id })}
          />
        )}
        {tag && !themeOf(tag) && (
          <Button kind="quiet" label="Get advice that fits" onPress={() => setOpen('theme')} />
        )}
      </Inline>
      {open === 'script' && <SuggestionDialog suggestion={suggestion} onClose={close} />}
      {open === 'theme' && tag && <TagThemeDialog tag={tag} onAnswer={saveTheme} />}
    </Stack>
  );
}
