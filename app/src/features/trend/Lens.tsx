import type { LocalDate } from '@burnout/core/calendar';
import { RATING_KEYS } from '@burnout/core/journal';
import { MEASURE_NAMES, type Measure } from '@burnout/core/review';
import { byUse } from '@burnout/core/tags';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useJournal } from '../../data/journal';
import { Chip, Dialog, Folded, Inline } from '../../ui';

/** What the chart shows, and which tag's days it marks. With no measure, it shows the score. */
export interface Lens {
  measure: Measure | null;
  tagId: string | null;
}

const CHOICES_AT_FIRST = 16;

export function LensPicker({
  lens,
  today,
  onChange,
}: {
  lens: Lens;
  today: LocalDate;
  onChange: (lens: Lens) => void;
}) {
  const journal = useJournal();
  const [asking, setAsking] = useState<keyof Lens | null>(null);
  const choose = (change: Partial<Lens>) => {
    onChange({ ...lens, ...change });
    setAsking(null);
  };
  const measures = (): Measure[] =>
    journal.days.some((day) => day.health?.sleepMinutes)
      ? [...RATING_KEYS, 'sleepMinutes']
      : [...RATING_KEYS];
  const tag = journal.tags.find(({ id }) => id === lens.tagId);
  return (
    <Inline wrap>
      <Chip
        icon={ChevronDown}
        label={`Show: ${lens.measure ? MEASURE_NAMES[lens.measure] : 'Score'}`}
        onPress={() => setAsking('measure')}
      />
      {journal.tags.length > 0 && (
        <Chip
          icon={ChevronDown}
          label={`Mark: ${tag?.name ?? 'no tag'}`}
          onPress={() => setAsking('tagId')}
        />
      )}
      {asking === 'measure' && (
        <Choices
          title="What to show"
          none="Score"
          options={measures().map((value) => ({ value, name: MEASURE_NAMES[value] }))}
          chosen={lens.measure}
          onChoose={(measure) => choose({ measure })}
        />
      )}
      {asking === 'tagId' && (
        <Choices
          title="Mark the days of a tag"
          none="No tag"
          options={[...byUse(journal, today), ...journal.tags.filter(({ archived }) => archived)].map(
            ({ id, name }) => ({ value: id, name }),
          )}
          chosen={tag?.id ?? null}
          onChoose={(tagId) => choose({ tagId })}
        />
      )}
    </Inline>
  );
}

interface ChoicesProps<T> {
  title: string;
  /** The name of choosing none of the options. */
  none: string;
  options: { value: T; name: string }[];
  chosen: T | null;
  onChoose: (value: T | null) => void;
}

function Choices<T extends string>({ title, none, options, chosen, onChoose }: ChoicesProps<T>) {
  return (
    <Dialog title={title} onCancel={() => onChoose(chosen)}>
      <Inline wrap role="radiogroup" aria-label={title}>
        <Folded items={[{ value: null, name: none }, ...options]} first={CHOICES_AT_FIRST} name="tags">
          {({ value, name }) => (
            <Chip
              key={value ?? ''}
              radio
              label={name}
              checked={value === chosen}
              onPress={() => onChoose(value)}
            />
          )}
        </Folded>
      </Inline>
    </Dialog>
  );
}
