import type { LocalDate } from '@burnout/core/calendar';
import { rotatedForDay, MOMENT_NAMES, suggestionsIn } from '@burnout/core/insights';
import { BANDS, type Band } from '@burnout/core/journal';
import { BAND_DETAILS } from '@burnout/core/scoring';
import { useState } from 'react';
import { Folded, Section, Segmented } from '../../ui';
import { SuggestionRow } from './SuggestionRow';
import type { GoalChoice } from './use-goal-choice';

const BAND_OPTIONS = BANDS.map((value) => ({ value, label: BAND_DETAILS[value].name }));
const ROWS_AT_FIRST = 3;

/** Every suggestion for a band, by its place in a working week. */
export function Catalogue({ own, date, goal }: { own: Band; date: LocalDate; goal: GoalChoice }) {
  const [band, setBand] = useState(own);
  return (
    <>
      <Segmented label="Suggestions for the band" options={BAND_OPTIONS} value={band} onChange={setBand} />
      {Object.entries(MOMENT_NAMES).map(([moment, name]) => (
        <Section key={moment} title={name} rows>
          <Folded
            items={rotatedForDay(
              suggestionsIn(band).filter((suggestion) => suggestion.moment === moment),
              date,
            )}
            first={ROWS_AT_FIRST}
            name={name.toLowerCase()}
          >
            {(suggestion) => <SuggestionRow key={suggestion.id} suggestion={suggestion} goal={goal} />}
          </Folded>
        </Section>
      ))}
    </>
  );
}
