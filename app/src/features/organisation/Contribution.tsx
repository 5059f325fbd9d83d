import { CHECK_INS_FOR_A_SCORE } from '@burnout/core/scoring';
import { useHistory } from '../../data/journal';
import { useAccount, useSession } from '../../data/session';
import { Text } from '../../ui';

/** Whether this person counts yet. */
export function Contribution({ joining }: { joining?: boolean }) {
  const { rated } = useHistory();
  const paused = useAccount().data?.membership?.paused;
  const session = useSession();
  if (session.status === 'signedIn' && session.access === 'upgradeDue')
    return <Text>Your device sends no weekly number until you have chosen your new password.</Text>;
  if (paused) return <Text>You have paused contributing, so you do not count towards the figures.</Text>;
  const checkIns = rated[rated.length - 1]?.checkIns ?? 0;
  const counting = `You ${joining ? 'would count' : 'count'} towards the team's figures`;
  return (
    <Text>
      {checkIns < CHECK_INS_FOR_A_SCORE
        ? `${counting} once you have a score, which takes ${CHECK_INS_FOR_A_SCORE} check-ins. You have made ${checkIns}.`
        : `${counting} in each week that you check in.`}
    </Text>
  );
}
