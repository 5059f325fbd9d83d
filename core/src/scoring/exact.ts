/** Far above floating-point error, and far below any difference that entries can make. */
const TOLERANCE = 1e-9;

/** Halves go away from zero, also those that floating point left a hair short. */
export function round(value: number): number {
  const size = Math.floor(Math.abs(value) + 0.5 + TOLERANCE);
  return value < 0 && size > 0 ? -size : size;
}

export function atLeast(value: number, threshold: number): boolean {
  return value >= threshold - TOLERANCE;
}
