import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';

const PAGE = 20;

interface Props<T> {
  items: readonly T[];
  /** How many show at first. */
  first: number;
  /** What they are, for a screen reader: `boosters`. */
  name: string;
  children: (item: T, index: number) => ReactNode;
}

/** The start of a list, with a button for more. A long list then costs no more to open than a short one. */
export function Folded<T>({ items, first, name, children }: Props<T>) {
  const [count, setCount] = useState(first);
  const label = `Show ${Math.min(PAGE, items.length - count)}${count > 0 ? ' more' : ''}`;
  return (
    <>
      {items.slice(0, count).map(children)}
      {items.length > count && (
        <Button
          kind="quiet"
          icon={ChevronDown}
          label={label}
          spoken={`${label}: ${name}`}
          onPress={() => setCount(count + PAGE)}
        />
      )}
    </>
  );
}
