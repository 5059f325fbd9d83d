import { WORK_NAMES, type Suggestion } from '@burnout/core/insights';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMayExperiment } from '../../data/findings';
import { Dialog, Row, Stack, Text } from '../../ui';
import { GoalChip } from './GoalChip';
import type { GoalChoice } from './use-goal-choice';

export function SuggestionRow({ suggestion, goal }: { suggestion: Suggestion; goal: GoalChoice }) {
  const { action, minutes, work, script } = suggestion;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        title={action}
        detail={[`${minutes} min`, work && WORK_NAMES[work], script ? 'What to say ›' : 'How ›']
          .filter(Boolean)
          .join(' · ')}
        onPress={() => setOpen(true)}
        control={<GoalChip text={action} goal={goal} />}
      />
      {open && <SuggestionDialog suggestion={suggestion} onClose={() => setOpen(false)} />}
    </>
  );
}

/** How to do it, what to say, and the way to an experiment. */
export function SuggestionDialog({ suggestion, onClose }: { suggestion: Suggestion; onClose: () => void }) {
  const { id, action, how, script, daily } = suggestion;
  const navigation = useNavigation();
  const mayExperiment = useMayExperiment();
  const experiment = () => {
    onClose();
    navigation.navigate('NewExperiment', { suggestion: id });
  };
  return (
    <Dialog
      title={action}
      text={how}
      action={daily && mayExperiment ? { label: 'Find out if it helps', onPress: experiment } : undefined}
      cancelLabel="Close"
      onCancel={onClose}
    >
      {script && (
        <Stack gap="xs">
          <Text variant="label" tone="soft">
            You could say
          </Text>
          <Text selectable>{`“${script}”`}</Text>
        </Stack>
      )}
    </Dialog>
  );
}
