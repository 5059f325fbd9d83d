import { BAND_DETAILS } from '../scoring';
import { directionOf } from './direction';
import { mediansOf, type GroupWeek } from './figures';

export interface Advice {
  title: string;
  how: string;
}

const UNDER_STRAIN: Advice[] = [
  {
    title: 'Take something off the list',
    how: 'Agree with the team on one piece of work to drop or delay this month, and say so openly.',
  },
  {
    title: 'Look at hours and cover',
    how: 'Check overtime, open posts and on-call turns for the weeks when the line was highest.',
  },
  {
    title: 'Put recovery in the plan',
    how: 'Follow each deadline or run of hard shifts with lighter days, and cover leave so that it is taken.',
  },
];

const OTHERWISE: Advice[] = [
  {
    title: 'Protect breaks and evenings',
    how: 'Keep lunch free of meetings, and hold messages that can wait until working hours.',
  },
  {
    title: 'Give notice of busy spells',
    how: 'Share rotas and deadlines early, and let people swap or shape their own hours where the work allows.',
  },
  {
    title: 'Check that leave is taken',
    how: 'Arrange cover, so that time off does not mean coming back to twice the work.',
  },
];

const ALWAYS: Advice = {
  title: 'Ask the team, never a person',
  how: 'Show everyone these figures and ask what would help. Do not ask who takes part or what they scored.',
};

/** About the work itself: nothing here asks people to cope better. */
export function adviceFor(weeks: readonly GroupWeek[]): Advice[] {
  // The higher of the newest median and the newest closed one, so that a calm start to a week does not hide how the
  // last ended.
  const latest = Math.max(
    ...[weeks, weeks.filter((week) => week.closed)].map((some) => mediansOf(some).pop() ?? 0),
  );
  const strained = directionOf(weeks).trend === 'rising' || latest >= BAND_DETAILS.elevated.from;
  return [...(strained ? UNDER_STRAIN : OTHERWISE), ALWAYS];
}
