import { counted, signed } from '../journal';
import type { ExperimentResult, Verdict } from './result';

export const VERDICT_NAMES: Record<Verdict, string> = {
  helped: 'It helped',
  harmed: 'It made things harder',
  unclear: 'Unclear',
};

const change = (points: number) =>
  `${counted(Math.abs(points), 'point')} ${points < 0 ? 'easier' : 'harder'}`;

/** The verdict in one sentence. An unclear one says what could still be true, and never "no effect". */
export function verdictSentence({ verdict, estimate, compared }: ExperimentResult): string {
  if (!estimate) return `Unclear: ${counted(compared, 'day')} could be compared, which is too few to tell.`;
  const { effect, low, high } = estimate;
  if (verdict !== 'unclear') {
    return `${VERDICT_NAMES[verdict]}: the day after a “do it” day was about ${change(effect)}.`;
  }
  const end = (points: number) => (points === 0 ? 'no different' : change(points));
  return `Unclear: it could make the next day anything from ${end(low)} to ${end(high)}.`;
}

/** The range of a clear verdict, whose sentence gives only the best estimate. */
export function rangeSentence({ verdict, estimate }: ExperimentResult): string | null {
  if (!estimate || verdict === 'unclear') return null;
  const [near, far] = verdict === 'helped' ? [estimate.high, estimate.low] : [estimate.low, estimate.high];
  return `The likely range is ${Math.abs(near)} to ${change(far)}.`;
}

/** Null if the person never said. */
export function doneSentence({ done: { on, off } }: ExperimentResult): string | null {
  const sides = [
    on.answered > 0 && `${on.yes} of ${counted(on.answered, '“do it” day')}`,
    off.answered > 0 && `${off.yes} of ${counted(off.answered, '“as usual” day')}`,
  ].filter(Boolean);
  return sides.length > 0 ? `Counting the days you answered, you did it on ${sides.join(' and ')}.` : null;
}

/** For a table or a report: `helped: next-day strain −9 (range −15 to −3)`. */
export function resultLine({ verdict, estimate }: ExperimentResult): string {
  if (!estimate) return 'unclear: too few days to compare';
  const { effect, low, high } = estimate;
  return `${verdict}: next-day strain ${signed(effect)} (range ${signed(low)} to ${signed(high)})`;
}
