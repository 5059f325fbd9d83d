import type { ClockTime } from '@burnout/core/calendar';
import type { ComponentType } from 'react';

export interface WheelProps {
  value: ClockTime;
  onChange: (time: ClockTime) => void;
}

/** Android's picker is a dialog of its own, which gives null when dismissed. iOS's is a wheel to put in ours. */
export type TimePicker =
  | { kind: 'dialog'; ask(value: ClockTime): Promise<ClockTime | null> }
  | { kind: 'wheel'; Wheel: ComponentType<WheelProps> };
