import { datesEnding, daysBetween, isAway, shortDate } from '@burnout/core/calendar';
import { counted, RATINGS, ratingWord, type Rating } from '@burnout/core/journal';
import {
  meanInWords,
  meanOf,
  MEASURE_NAMES,
  periodName,
  stretchesOf,
  valuesOf,
  type Measure,
} from '@burnout/core/review';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useJournal } from '../../data/journal';
import { BandChart, type ChartPoint } from '../../ui/charts';
import { awayName, namesOf, noteOf, type PageProps } from './chart-points';

const USUAL_TOP_HOURS = 10;

/** Where a value sits from 0 to 100, and the levels to rule. */
function axisOf(measure: Measure, values: number[]) {
  if (measure !== 'sleepMinutes') {
    const heightOf = (rating: number) => (rating - 1) * 23 + 6;
    const levels = RATINGS.map((rating) => ({
      at: heightOf(rating),
      name: `${ratingWord(measure, rating)} ${rating}`,
    }));
    return { heightOf, levels };
  }
  const top = Math.max(USUAL_TOP_HOURS, 2 * Math.ceil(Math.max(...values) / 120));
  const hours = Array.from({ length: top / 2 + 1 }, (_, step) => 2 * step);
  const heightOf = (minutes: number) => (100 * minutes) / (top * 60);
  return {
    heightOf,
    levels: hours.map((hour) => ({ at: heightOf(hour * 60), name: `${hour} h` })),
  };
}

/** One rating, or time asleep, in place of the score. A year is drawn a week at a time. */
export function MeasureLine({
  measure,
  period,
  today,
  marking,
  kinds,
  picked,
  onPick,
}: PageProps & { measure: Measure }) {
  const navigation = useNavigation();
  const { days } = useJournal();
  const weekly = period.span === 'year';
  const { stretches, points, levels } = useMemo(() => {
    const stretches = stretchesOf(days, period);
    const means = stretches.map((stretch) => meanOf(valuesOf(stretch.days, measure)));
    const { heightOf, levels } = axisOf(
      measure,
      means.map((mean) => mean ?? 0),
    );
    const readingOf = (mean: number) =>
      weekly || measure === 'sleepMinutes'
        ? meanInWords(measure, mean)
        : `${mean}, ${ratingWord(measure, mean as Rating).toLowerCase()}`;
    const points = stretches.map(({ first, last, days: entered }, at): ChartPoint => {
      const mean = means[at] ?? null;
      const marks = entered.filter(({ localDate }) => marking?.dates.has(localDate)).length;
      const marked = marks > 0 && (weekly ? `${marking?.name} on ${counted(marks, 'day')}` : marking?.name);
      const away = datesEnding(last, daysBetween(first, last) + 1).filter((date) =>
        isAway(kinds, date),
      ).length;
      const awayNote =
        away > 0 && (weekly ? `Leave or sick on ${counted(away, 'day')}` : awayName(kinds, last));
      return {
        ...namesOf(last, { period, today }),
        ...(weekly && { name: `${shortDate(first)} to ${shortDate(last)}` }),
        value: mean && heightOf(mean),
        reading: mean === null ? undefined : readingOf(mean),
        marked: marks > 0,
        shaded: away > 0,
        note: noteOf(mean === null ? 'Not recorded' : weekly && 'Average', awayNote, marked),
      };
    });
    return { stretches, points, levels };
  }, [days, period, measure, today, marking, kinds, weekly]);
  return (
    <BandChart
      label={`${MEASURE_NAMES[measure]} by ${weekly ? 'week' : 'day'}, ${periodName(period)}`}
      points={points}
      levels={levels}
      markName={marking?.name}
      picked={stretches.findIndex(({ last }) => picked <= last)}
      onPick={(index) => onPick(stretches[index]!.last)}
      onOpen={
        weekly ? undefined : (index) => navigation.navigate('Day', { localDate: stretches[index]!.last })
      }
    />
  );
}
