import { figure } from '@burnout/core/calendar';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui';

const MORE = 40;

interface Props<T> {
  items: readonly T[];
  first: number;
  /** What the items are, for a screen reader. */
  noun: string;
  children: (item: T, index: number) => ReactNode;
}

/** The start of a list that may run to thousands, and more of it on request. */
export function Shortlist<T>({ items, first, noun, children }: Props<T>) {
  const [shown, setShown] = useState(first);
  const left = items.length - shown;
  const label = left > MORE ? `Show ${MORE} more of ${figure(left)}` : `Show ${left} more`;
  return (
    <>
      {items.slice(0, shown).map(children)}
      {left > 0 && (
        <Button
          kind="quiet"
          label={label}
          spoken={`${label}: ${noun}`}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
}
