import { parseClockTime, timeInWords, type ClockTime } from '@burnout/core/calendar';
import { useState } from 'react';
import { Field } from './Field';

interface Props {
  label: string;
  value: ClockTime;
  /** Called when typing ends on a time that can be read, or with null when it cannot. */
  onChange: (time: ClockTime | null) => void;
  hint?: string;
  error?: string | null;
}

/** A typed time: `7`, `7.30`, `0730` and `7:30 pm` all work. */
export function TimeField({ value, onChange, error, ...rest }: Props) {
  const [typed, setTyped] = useState<string | null>(null);
  const [unreadable, setUnreadable] = useState(false);
  const finish = () => {
    if (typed === null) return;
    const time = parseClockTime(typed);
    setUnreadable(time === null);
    if (time) setTyped(null);
    onChange(time);
  };
  return (
    <Field
      {...rest}
      short
      value={typed ?? timeInWords(value)}
      onChangeText={setTyped}
      onBlur={finish}
      onSubmitEditing={finish}
      error={unreadable ? 'Type a time such as 07:30 or 9 pm.' : error}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}
