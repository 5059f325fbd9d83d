import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useCards } from '../../data/cards';
import { Row, Section } from '../../ui';

export function TopFinding() {
  const navigation = useNavigation();
  const [card] = useCards();
  if (!card) return null;
  return (
    <Section title="From your entries" rows>
      <Row
        icon={Lightbulb}
        title={card.title}
        detail={`Try: ${card.suggestion.action}`}
        onPress={() => navigation.navigate('Insights')}
      />
    </Section>
  );
}
