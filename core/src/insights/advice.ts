import { minBy, partition } from 'es-toolkit/array';
import { mean } from 'es-toolkit/math';
import { addDays, between, dayNumber, kindOf, type DayKinds, type LocalDate } from '../calendar';
import { FINE_RATING, RATING_KEYS, type Band, type Insight, type Journal, type RatingKey } from '../journal';
import { ratingOn } from '../scoring';
import { themeOf } from '../tags';
import { RATING_THEMES, SUGGESTIONS, type Suggestion } from './catalogue';
import type { Finding } from './finding';
import { notBeingTested, suggestionsAbout, suggestionsIn, suitsDay } from './suggestions';

const FEW = 3;
const LATELY_DAYS = 7;
const MIN_RATINGS = 3;

/** What answers a pattern in a band: by its tag's theme, or else by its kind. There is always something. */
export function suggestionsFor({ kind, tag }: Pick<Finding, 'kind' | 'tag'>, band: Band): Suggestion[] {
  const themed = tag ? suggestionsAbout(themeOf(tag), band) : [];
  // A lapsed booster wants picking up again, which is no reason for a talk with a manager.
  const fitting = themed.filter(({ script }) => kind === 'drainer' || !script);
  if (fitting.length > 0) return fitting;
  const general = suggestionsIn(band).filter(({ answers }) => answers.includes(kind));
  // A climb over months seldom yields to a five-minute habit, so what changes the job comes first.
  return kind === 'climbing' ? partition(general, ({ script }) => !!script).flat() : general;
}

/** The one that was offered longest ago, and of equals the first. `earlier` is newest first. */
export function leastRecent(suggestions: readonly Suggestion[], earlier: readonly Insight[]): Suggestion {
  const age = ({ id }: Suggestion) => {
    const at = earlier.findIndex((insight) => insight.suggestionId === id);
    return at < 0 ? earlier.length : at;
  };
  return suggestions.reduce((best, other) => (age(other) > age(best) ? other : best));
}

/** Different ones lead each day. */
export function rotatedForDay(suggestions: readonly Suggestion[], date: LocalDate): Suggestion[] {
  const turn = dayNumber(date) % suggestions.length;
  return [...suggestions.slice(turn), ...suggestions.slice(0, turn)];
}

/** The lowest rating of the last seven days, unless even that was fine. */
export function lowestRatingLately(
  { days }: Journal,
  today: LocalDate,
): { key: RatingKey; mean: number } | null {
  const week = between(days, addDays(today, 1 - LATELY_DAYS), today);
  const means = RATING_KEYS.flatMap((key) => {
    const ratings = week.flatMap((day) => ratingOn(day, key) ?? []);
    return ratings.length >= MIN_RATINGS ? [{ key, mean: mean(ratings) }] : [];
  });
  const lowest = minBy(means, (rating) => rating.mean);
  return lowest && lowest.mean < FINE_RATING ? lowest : null;
}

/** In a good spell, a rating that falls a little short is no reason for a talk with a manager. */
export function suggestionsForRating(key: RatingKey, band: Band): Suggestion[] {
  return suggestionsAbout(RATING_THEMES[key], band).filter(({ script }) => band !== 'low' || !script);
}

interface Situation {
  band: Band;
  /** The day that the advice is for. */
  date: LocalDate;
  lowest: RatingKey | undefined;
  /** What a card already suggests. */
  except: Suggestion | undefined;
}

/** Three that suit the day: one for the lowest rating, one that changes the job or fits a night, and the rest in turn. */
export function fewSuggestions(journal: Journal, { band, date, lowest, except }: Situation): Suggestion[] {
  const usable = (list: Suggestion[]) =>
    rotatedForDay(
      notBeingTested(list, journal, date).filter(
        (suggestion) => suggestion !== except && suitsDay(suggestion, journal, date),
      ),
      date,
    );
  const general = suggestionsIn(band).filter(({ work, situational }) => !work && !situational);
  const forTheJob =
    kindOf(journal, date) === 'night'
      ? suggestionsAbout('nights', band)
      : general.filter(({ script }) => script);
  const leading = [lowest ? suggestionsForRating(lowest, band) : [], band === 'low' ? [] : forTheJob];
  const rest = usable(general.filter(({ script }) => !script));
  return [...new Set([...leading.flatMap((list) => usable(list).slice(0, 1)), ...rest])].slice(0, FEW);
}

/** For the high band: one thing that asks for next to nothing. */
export function gentleThingOn(kinds: DayKinds, date: LocalDate): Suggestion {
  return rotatedForDay(
    SUGGESTIONS.filter((suggestion) => suggestion.gentle && suitsDay(suggestion, kinds, date)),
    date,
  )[0]!;
}
