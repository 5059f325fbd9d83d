import { View } from 'react-native';
import { Row } from '../Row';
import { valueWords, type ChartPoint } from './points';

interface Props {
  label: string;
  points: readonly ChartPoint[];
  /** Makes each row lead somewhere. */
  onOpen?: (index: number) => void;
}

/** A chart in words, newest first. */
export function PointList({ label, points, onOpen }: Props) {
  const rows = points.map(({ name, value, reading, note }, index) => (
    <View key={name} role="listitem">
      <Row
        title={name}
        detail={note}
        value={value === null ? undefined : (reading ?? valueWords(value))}
        onPress={onOpen && (() => onOpen(index))}
      />
    </View>
  ));
  return (
    <View role="list" aria-label={label}>
      {rows.reverse()}
    </View>
  );
}
