import { Text } from 'react-native';

export function Today() {
  return <Text>Complete 3 check-ins to see your first score.</Text>;
}
