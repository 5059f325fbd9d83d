import { daysBetween } from '@burnout/core/calendar';
import { periodName } from '@burnout/core/review';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { BandChart } from '../../ui/charts';
import { pointOf, type PictureProps } from './chart-points';

export function ScoreLine({ period, scores, today, picked, onPick }: PictureProps) {
  const navigation = useNavigation();
  const points = useMemo(
    () => scores.map((score) => pointOf(score, today, period.span === 7)),
    [scores, today, period],
  );
  return (
    <BandChart
      label={`Score by day, ${periodName(period)}`}
      points={points}
      picked={daysBetween(period.first, picked)}
      onPick={(index) => onPick(scores[index]!.localDate)}
      onOpen={(index) => navigation.navigate('Day', { localDate: scores[index]!.localDate })}
    />
  );
}
