import { dateInWords, type DayKinds, type LocalDate } from '../calendar';
import { counted } from '../journal';
import {
  BAND_DETAILS,
  bandOf,
  FRESH_START_DAYS,
  inFull,
  lastScoreBy,
  longChangeOn,
  longViewWords,
  standingOn,
  TREND_MIN_SCORED_DAYS,
  TREND_POINTS,
  trendWords,
  type History,
} from '../scoring';
import { nameOfPeriodBefore, periodBefore, type Period } from './period';
import { dayScores, tallyOf } from './scores';

export interface PeriodWords {
  headline: string;
  detail: string;
  /** Where the score is heading now. Only the newest page has it, unless the headline has already said it. */
  trend: string | null;
}

/** A period's chart in words. Every figure in them can be read off the chart or its list. */
export function periodWords(
  kinds: DayKinds,
  history: History,
  period: Period,
  today: LocalDate,
): PeriodWords {
  const [headline, ...rest] = sentencesOf(history, period, today);
  const plain = { headline, detail: rest.join(' ') };
  // Earlier pages get no trend: what looked like one hard day at the time may have been the start of more.
  const standing = period.last >= today ? standingOn(history, period.last) : null;
  if (!standing) return { ...plain, trend: null };
  const week = trendWords(standing);
  const change = longChangeOn(kinds, history, period.last);
  const month = change && longViewWords(change);

  if (period.span === 'year') return { ...plain, trend: month && inFull(month) };
  if (period.span !== 7) {
    const trend = standing.oneHardDay
      ? `This week: ${inFull(week).replace('One', 'one')}`
      : `${week.headline}.`;
    return { ...(month ?? plain), trend };
  }
  if (standing.oneHardDay) {
    return { headline: week.headline, detail: `${week.detail} ${headline}.`, trend: month && inFull(month) };
  }
  // A week's line can fall while its average is up on the week before, so that page gives both averages.
  return { ...plain, trend: [week, ...(month ? [month] : [])].map(inFull).join('\n') };
}

function sentencesOf(history: History, period: Period, today: LocalDate): [string, ...string[]] {
  const line = dayScores(history, period).flatMap((day) =>
    day.value === null ? [] : { ...day, value: day.value },
  );
  const [start, end] = [line[0], line[line.length - 1]];
  if (!start || !end) {
    const why = lastScoreBy(history, period.last)
      ? `After ${FRESH_START_DAYS} days with no check-in, scores start afresh. It takes three check-ins.`
      : 'Scores begin with your third check-in.';
    return ['No score in these days', why];
  }

  const on = (date: LocalDate) => dateInWords(date, today);
  const { scoredDays, mean } = tallyOf(history, period);
  if (mean === null) {
    return [
      'No check-ins in these days',
      `Your score of ${end.value} is carried over from ${on(end.carriedFrom!)}.`,
    ];
  }
  if (line.length === 1) return [`Your score was ${inBand(end.value)}`];

  const peak = line.reduce((a, b) => (b.value > a.value ? b : a));
  const trough = line.reduce((a, b) => (b.value < a.value ? b : a));
  const carried = line.length - scoredDays;
  const gaps = carried ? [`On ${counted(carried, 'day')} with no check-in, it was carried over.`] : [];
  if (peak.value === trough.value) return [`Your score stayed at ${inBand(end.value)}`, ...gaps];

  const when = on(peak.carriedFrom ?? peak.localDate);
  const range = `Its lowest was ${trough.value} and its highest ${peak.value}, ${peak.carriedFrom ? 'carried over from' : 'on'} ${when}.`;
  if (scoredDays >= TREND_MIN_SCORED_DAYS) {
    const before = periodBefore(period, today);
    const earlier = tallyOf(history, before);
    const comparison =
      earlier.scoredDays >= TREND_MIN_SCORED_DAYS
        ? [compared(mean, earlier.mean!, nameOfPeriodBefore(before, earlier.scoredDays))]
        : [];
    const counting = carried ? [`The average leaves out ${counted(carried, 'day')} with no check-in.`] : [];
    return [`Your score averaged ${inBand(mean)}`, ...comparison, range, ...counting];
  }

  const ends =
    start.value === end.value
      ? `began and ended at ${end.value}`
      : `went from ${start.value} to ${end.value}`;
  const turned =
    peak.value > Math.max(start.value, end.value) || trough.value < Math.min(start.value, end.value);
  return [`Your score ${ends}`, ...(turned ? [range] : []), ...gaps];
}

function inBand(value: number): string {
  return `${value}, in the ${BAND_DETAILS[bandOf(value)].name} band`;
}

function compared(mean: number, earlier: number, before: string): string {
  if (mean === earlier) return `That is the same as in ${before}.`;
  if (Math.abs(mean - earlier) < TREND_POINTS) return `That is much like the ${earlier} of ${before}.`;
  return `That is ${mean > earlier ? 'up' : 'down'} from ${earlier} in ${before}.`;
}
