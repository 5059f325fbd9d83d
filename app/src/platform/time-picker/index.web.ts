import type { TimePicker } from './types';

/** In a browser, times are typed. */
export const timePicker: TimePicker | null = null;
