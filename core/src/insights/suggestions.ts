import { isDayOff, kindOf, rotaOn, type DayKinds, type LocalDate } from '../calendar';
import { runningExperiment } from '../experiments/progress';
import { foldName, type Band, type Journal, type TagTheme } from '../journal';
import { standingOn, type History } from '../scoring';
import { SUGGESTIONS, THEME_SUGGESTIONS, type Suggestion } from './catalogue';

export function suggestionsIn(band: Band): Suggestion[] {
  return SUGGESTIONS.filter((suggestion) => suggestion.bands.includes(band));
}

export function suggestionById(id: string | null): Suggestion | undefined {
  return SUGGESTIONS.find((suggestion) => suggestion.id === id);
}

/** The best fit first. Empty for `other`. */
export function suggestionsAbout(theme: TagTheme | undefined, band: Band): Suggestion[] {
  const ids = theme && theme !== 'other' ? THEME_SUGGESTIONS[theme] : [];
  return ids.map((id) => suggestionById(id)!).filter(({ bands }) => bands.includes(band));
}

/** The person's band, or null when they have no score or only an old one. */
export function currentBand(history: History, today: LocalDate): Band | null {
  const standing = standingOn(history, today);
  return standing && !standing.old ? standing.band : null;
}

/** The band that advice follows. */
export const adviceBand = (history: History, today: LocalDate): Band =>
  currentBand(history, today) ?? 'watch';

/** The days on which a suggestion can be done. */
export function daysFor({ days, moment }: Suggestion): NonNullable<Suggestion['days']> {
  if (days) return days;
  return moment === 'dayOff' ? 'off' : moment === 'beforeWork' || moment === 'duringWork' ? 'working' : 'any';
}

export function suitsDay(suggestion: Suggestion, kinds: DayKinds, date: LocalDate): boolean {
  const kind = kindOf(kinds, date);
  if (kind === 'sick') return !!suggestion.gentle;
  const needsSteadyHours = suggestion.work === 'desk' || suggestion.steadyHours;
  if (needsSteadyHours && rotaOn(kinds, date)?.cycle.includes('N')) return false;
  return {
    any: true,
    working: !isDayOff(kinds, date),
    off: isDayOff(kinds, date),
    night: kind === 'night',
    notNight: kind !== 'night',
  }[daysFor(suggestion)];
}

/**
 * Leaves out the action of a running experiment, which would spoil its "as usual" days, unless nothing else is
 * left.
 */
export function notBeingTested(suggestions: Suggestion[], journal: Journal, today: LocalDate): Suggestion[] {
  const tested = foldName(runningExperiment(journal, today)?.action ?? '');
  const others = suggestions.filter(({ action }) => foldName(action) !== tested);
  return others.length > 0 ? others : suggestions;
}
