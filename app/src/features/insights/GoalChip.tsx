import Plus from 'lucide-react-native/icons/plus';
import { Chip } from '../../ui';
import type { GoalChoice } from './use-goal-choice';

export function GoalChip({ text, goal }: { text: string; goal: GoalChoice }) {
  return (
    <Chip
      icon={Plus}
      label="Goal"
      spoken={`${goal.day}'s goal: ${text}`}
      checked={goal.isGoal(text)}
      onPress={() => goal.toggle(text)}
    />
  );
}
