import { memoize } from 'es-toolkit/function';
import { match } from 'ts-pattern';
import type { Band } from '../journal';

export const BAND_DETAILS: Record<Band, { from: number; to: number; name: string; reading: string }> = {
  low: { from: 0, to: 29, name: 'Low', reading: "You're recovering well" },
  watch: { from: 30, to: 49, name: 'Watch', reading: 'Some strain is building' },
  elevated: { from: 50, to: 69, name: 'Elevated', reading: 'Strain is outpacing recovery' },
  high: { from: 70, to: 100, name: 'High', reading: 'Consider real rest and support' },
};

const reaches = (band: Band) => (value: number) => value >= BAND_DETAILS[band].from;

/** Cached, because it is called for every day of a history. */
export const bandOf = memoize((value: number): Band =>
  match<number, Band>(value)
    .when(reaches('high'), () => 'high')
    .when(reaches('elevated'), () => 'elevated')
    .when(reaches('watch'), () => 'watch')
    .otherwise(() => 'low'),
);
