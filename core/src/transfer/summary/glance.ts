import { dateInWords, type LocalDate } from '../../calendar';
import { counted, shorten } from '../../journal';
import { leaveWords } from '../../rota';
import { BAND_DETAILS, bandOf, inFull, longViewWords, trendWords } from '../../scoring';
import type { Summary } from './summary';

/** One line of what a doctor reads first. */
export interface GlanceLine {
  name: string;
  text: string;
}

/** More, or longer, would push the summary onto a second page. */
const TRIED_SHOWN = 3;
const ACTION_LENGTH = 50;

type Wording = (summary: Summary, on: (date: LocalDate) => string) => string | null;

const highDays: Wording = ({ period: { scores }, highSince, standing }, on) => {
  if (scores.length === 0) return null;
  const inBand = (band: string) => scores.filter(({ value }) => bandOf(value) === band);
  const [high, elevated] = [inBand('high'), inBand('elevated').length];
  const days = counted(scores.length, 'scored day');
  if (high.length === 0) return `None of ${days}.${elevated ? ` ${counted(elevated, 'day')} elevated.` : ''}`;
  const [first, last] = [high[0]!.localDate, high[high.length - 1]!.localDate];
  const when =
    highSince && !standing?.old
      ? `${first < highSince ? `First on ${on(first)}, and without` : 'Without'} a break since ${on(highSince)}.`
      : first === last
        ? `That was ${on(first)}.`
        : `First on ${on(first)}, last on ${on(last)}.`;
  return `${high.length} of ${days}. ${when}${elevated ? ` ${counted(elevated, 'other day')} elevated.` : ''}`;
};

const latestScore: Wording = ({ standing }, on) => {
  if (!standing) return 'There are too few recent check-ins for a score.';
  const band = BAND_DETAILS[standing.band].name;
  return `${standing.value} of 100 on ${on(standing.source.localDate)}, in the ${band} band. ${trendWords(standing).headline}.`;
};

const leave: Wording = ({ away, leaveEffects: [newest], period }) => {
  if (away.leave.days === 0) return null;
  const effect = newest && leaveWords(newest, period.last);
  return `${counted(away.leave.days, 'day')}.${effect ? ` ${effect.dates}: ${effect.sentence.replace('The', 'the')}` : ''}`;
};

const sickDays: Wording = ({ away: { sick } }, on) => {
  const last = sick.spells[sick.spells.length - 1]?.last;
  if (!last || sick.days === 0) return null;
  if (sick.days === 1) return `1, on ${on(last)}.`;
  return `${sick.days}, in ${counted(sick.spells.length, 'spell')}. The last was ${on(last)}.`;
};

const triedThings: Wording = ({ tried }) => {
  const shown = tried.slice(0, TRIED_SHOWN).map(({ action, outcome }) => {
    const start = shorten(action, ACTION_LENGTH);
    return `“${start}${start === action ? '' : '…'}”${outcome ? `, ${outcome}` : ''}.`;
  });
  if (tried.length > TRIED_SHOWN) shown.push(`And ${tried.length - TRIED_SHOWN} more.`);
  return shown.join(' ');
};

const LINES: [name: string, Wording][] = [
  ['High strain', highDays],
  ['Latest score', latestScore],
  ['Long view', ({ longView }) => longView && inFull(longViewWords(longView))],
  ['Leave', leave],
  ['Sick days', sickDays],
  ['Tried', triedThings],
];

/** The opening of a summary, as both the screen and the page show it. A line with nothing to say is left out. */
export function glanceOf(summary: Summary): GlanceLine[] {
  const on = (date: LocalDate) => dateInWords(date, summary.period.last);
  return LINES.flatMap(([name, wording]) => {
    const text = wording(summary, on);
    return text ? { name, text } : [];
  });
}
