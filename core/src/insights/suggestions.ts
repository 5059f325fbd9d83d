import type { Band, Insight } from '../journal';
import { SUGGESTIONS, type Suggestion } from './catalogue';
import type { PatternKind } from './topics';

export function suggestionsIn(band: Band): Suggestion[] {
  return SUGGESTIONS.filter((suggestion) => suggestion.bands.includes(band));
}

export function suggestionById(id: string | null): Suggestion | undefined {
  return SUGGESTIONS.find((suggestion) => suggestion.id === id);
}

/**
 * Of the suggestions that answer a pattern in this band, the one offered longest ago. Every pattern has
 * some in every band where it can arise. `earlier` is newest first.
 */
export function suggestionFor(kind: PatternKind, band: Band, earlier: readonly Insight[]): Suggestion {
  const age = ({ id }: Suggestion) => {
    const at = earlier.findIndex((insight) => insight.suggestionId === id);
    return at < 0 ? earlier.length : at;
  };
  return suggestionsIn(band)
    .filter((suggestion) => suggestion.answers.includes(kind))
    .reduce((best, other) => (age(other) > age(best) ? other : best));
}
