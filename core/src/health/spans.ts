/** A stretch of time, in milliseconds since the epoch. */
export interface Span {
  start: number;
  end: number;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Joins spans that overlap or lie within `gap` of each other. The result is in order. */
export function union(spans: readonly Span[], gap = 0): Span[] {
  const joined: Span[] = [];
  const real = spans.filter(({ start, end }) => end > start).sort((a, b) => a.start - b.start);
  for (const { start, end } of real) {
    const last = joined.at(-1);
    if (last && start <= last.end + gap) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

/** The time that `spans` cover and `holes` do not. */
export function subtract(spans: readonly Span[], holes: readonly Span[]): Span[] {
  const cuts = union(holes);
  const left: Span[] = [];
  let next = 0;
  for (const span of union(spans)) {
    let start = span.start;
    for (let cut = cuts[next]; cut && cut.start < span.end; cut = cuts[++next]) {
      if (cut.start > start) left.push({ start, end: cut.start });
      start = Math.max(start, cut.end);
      // A hole that runs past this span may also cut the next.
      if (cut.end > span.end) break;
    }
    if (start < span.end) left.push({ start, end: span.end });
  }
  return left;
}

export function lengthOf(spans: readonly Span[]): number {
  return spans.reduce((sum, { start, end }) => sum + end - start, 0);
}
