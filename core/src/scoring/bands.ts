import type { Band } from '../journal';

export const BAND_DETAILS: Record<Band, { from: number; to: number; name: string; reading: string }> = {
  low: { from: 0, to: 29, name: 'Low', reading: "You're recovering well" },
  watch: { from: 30, to: 49, name: 'Watch', reading: 'Some strain is building' },
  elevated: { from: 50, to: 69, name: 'Elevated', reading: 'Strain is outpacing recovery' },
  high: { from: 70, to: 100, name: 'High', reading: 'Consider real rest and support' },
};

export function bandOf(value: number): Band {
  if (value >= BAND_DETAILS.high.from) return 'high';
  if (value >= BAND_DETAILS.elevated.from) return 'elevated';
  return value >= BAND_DETAILS.watch.from ? 'watch' : 'low';
}
