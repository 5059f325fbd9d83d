import { between, daysBetween, isAway } from '@burnout/core/calendar';
import { counted } from '@burnout/core/journal';
import { monthsOf, periodAround, periodName, tallyOf, type Period } from '@burnout/core/review';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useHistory } from '../../data/journal';
import { Row, space } from '../../ui';
import { ChartFrame, PointList, valueWords } from '../../ui/charts';
import { pointOf, type PictureProps } from './chart-points';
import { YearGrid } from './YearGrid';

/** Up to twelve months at a glance, from the first with a scored day. Its list form is by month, and each month opens into its days. */
export function Year({ period, scores: wholeYear, today, marking, kinds, picked, onPick }: PictureProps) {
  const firstScored =
    wholeYear.find(({ value, carriedFrom }) => value !== null && !carriedFrom)?.localDate ?? picked;
  const { first } = periodAround('month', firstScored < picked ? firstScored : picked, period.last);
  const months = useMemo(() => monthsOf({ ...period, first }), [period, first]);
  const scores = useMemo(() => between(wholeYear, first, period.last), [wholeYear, first, period]);
  const index = daysBetween(first, picked);
  const point = pointOf(scores[index]!, { period, today, marking, kinds });
  const rows = months.map((month) => (
    <Month
      key={month.first}
      month={month}
      scores={between(scores, month.first, month.last)}
      today={today}
      marking={marking}
      kinds={kinds}
    />
  ));
  return (
    <ChartFrame
      point={point}
      carried={scores.some(({ carriedFrom }) => carriedFrom)}
      shaded={scores.some(({ localDate }) => isAway(kinds, localDate))}
      markName={marking?.name}
      list={
        <View role="list" aria-label="Score by month">
          {rows.reverse()}
        </View>
      }
    >
      <YearGrid
        label={`Band by day, ${periodName(period)}`}
        months={months}
        scores={scores}
        marked={marking?.dates}
        kinds={kinds}
        picked={index}
        point={point}
        onPick={(at) => onPick(scores[at]!.localDate)}
      />
    </ChartFrame>
  );
}

function Month({
  month,
  scores,
  today,
  marking,
  kinds,
}: { month: Period } & Pick<PictureProps, 'scores' | 'today' | 'marking' | 'kinds'>) {
  const navigation = useNavigation();
  const [expanded, setExpanded] = useState(false);
  const { mean, scoredDays } = tallyOf(useHistory(), month);
  return (
    <View role="listitem">
      <Row
        title={periodName(month)}
        detail={mean === null ? 'No scored days' : `Average of ${counted(scoredDays, 'scored day')}`}
        value={mean === null ? undefined : valueWords(mean)}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && (
        <View style={{ paddingLeft: space.l }}>
          <PointList
            label={periodName(month)}
            points={scores.map((score) => pointOf(score, { period: month, today, marking, kinds }))}
            onOpen={(index) => navigation.navigate('Day', { localDate: scores[index]!.localDate })}
          />
        </View>
      )}
    </View>
  );
}
