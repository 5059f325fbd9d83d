import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useCards } from '../../data/findings';
import { Row } from '../../ui';

interface Props {
  /** False once the person has chosen a focus: one thing to try is enough. */
  advise: boolean;
  wrap?: (row: ReactNode) => ReactNode;
}

export function TopFinding({ advise, wrap = (row) => row }: Props) {
  const navigation = useNavigation();
  const [card] = useCards({ later: true });
  if (!card) return null;
  return wrap(
    <Row
      icon={Lightbulb}
      title={card.title}
      detail={advise && card.timely ? `Try: ${card.suggestion.action}` : undefined}
      onPress={() => navigation.navigate('Insights')}
    />,
  );
}
