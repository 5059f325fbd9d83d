import { daysBetween } from '@burnout/core/calendar';
import { periodName } from '@burnout/core/review';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { BandChart } from '../../ui/charts';
import { pointOf, type PictureProps } from './chart-points';

export function ScoreLine({ period, scores, today, marking, kinds, picked, onPick }: PictureProps) {
  const navigation = useNavigation();
  const points = useMemo(
    () => scores.map((score) => pointOf(score, { period, today, marking, kinds })),
    [scores, today, period, marking, kinds],
  );
  return (
    <BandChart
      label={`Score by day, ${periodName(period)}`}
      points={points}
      markName={marking?.name}
      picked={Math.max(0, daysBetween(period.first, picked))}
      onPick={(index) => onPick(scores[index]!.localDate)}
      onOpen={(index) => navigation.navigate('Day', { localDate: scores[index]!.localDate })}
    />
  );
}
