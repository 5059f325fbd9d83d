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

/** The suggestions for a pattern in a band: by its tag's theme, or else by the pattern's kind. Never empty. */
export function suggestionsFor({ kind, tag }: Pick<Finding, 'kind' | 'tag'>, band: Band): Suggestion[] {
  const themed = tag ? suggestionsAbout(themeOf(tag), band) : [];
  // Suggestions with a script are talks with a manager, which suit only a drainer.
  const fitting = themed.filter(({ script }) => kind === 'drainer' || !script);
  if (fitting.length > 0) return fitting;
  const general = suggestionsIn(band).filter(({ answers }) => answers.includes(kind));
  // A small habit seldom ends a climb over months, so suggestions that change the job come first.
  return kind === 'climbing' ? partition(general, ({ script }) => !!script).flat() : general;
}

/** The suggestion that was offered longest ago. A tie goes to the first. `earlier` is newest first. */
export function leastRecent(suggestions: readonly Suggestion[], earlier: readonly Insight[]): Suggestion {
  const age = ({ id }: Suggestion) => {
    const at = earlier.findIndex((insight) => insight.suggestionId === id);
    return at < 0 ? earlier.length : at;
  };
  return suggestions.reduce((best, other) => (age(other) > age(best) ? other : best));
}

/** Rotates the list by the date, so that a different suggestion comes first each day. */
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

/** Suggestions for a weak rating. In the low band, those that are a talk with a manager are left out. */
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

/**
 * Three suggestions for the day: one for the lowest rating, one about the job or night shifts, and then general
 * ones.
 */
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
