import { CHECK_IN_KINDS, daysAgo, fullDate } from '@burnout/core/calendar';
import { resultLine } from '@burnout/core/experiments';
import { counted, signed } from '@burnout/core/journal';
import {
  BAND_DETAILS,
  CHECK_INS_FOR_A_SCORE,
  explainedFactors,
  factorWords,
  inFull,
  lastScoreBy,
  leadingFactors,
  longViewOn,
  longViewWords,
  round,
  standingOn,
  trendWords,
} from '@burnout/core/scoring';
import { dayCountWords, EVIDENCE_NAMES, strongestFirst } from '@burnout/core/tags';
import { quoted } from '@burnout/core/transfer';
import type { Analysis } from './analysis';

type Line = [label: string, text: string];

function scoreLines({ journal, history, today }: Analysis): Line[] {
  const standing = standingOn(history, today);
  if (!standing) {
    const last = lastScoreBy(history, today);
    if (!last) return [['Score', `None yet: the first needs ${CHECK_INS_FOR_A_SCORE} check-ins`]];
    const fresh = `None now: after a long break it starts afresh, with ${CHECK_INS_FOR_A_SCORE} check-ins`;
    return [['Score', `${fresh}. The last was ${last.value}, on ${fullDate(last.localDate)}`]];
  }
  const { value, band, source, age, old } = standing;
  const when = daysAgo(source.localDate, today);
  const reading = old
    ? `an old score, from ${when}`
    : BAND_DETAILS[band].reading + (age > 0 ? ` (from ${when})` : '');
  const longView = longViewOn(journal, history, today);
  const factors = leadingFactors(explainedFactors(history, source))
    .map(factorWords)
    .map(({ label, direction }) => `${label} (${direction})`);
  return [
    ['Score', `${value}, ${band}: ${reading}`],
    ['Trend', inFull(trendWords(standing))],
    ...(longView ? [['Month', inFull(longViewWords(longView))] satisfies Line] : []),
    ['Strain', `${round(source.strain)} on ${fullDate(source.localDate)}: ${factors.join(', ')}`],
  ];
}

function tagLines({ effects }: Analysis): Line[] {
  if (effects.length === 0) return [];
  const lines = [...effects].sort(strongestFirst).flatMap((found): Line[] => {
    const { tag, effect, evidence, againstKind } = found;
    if (effect === null || !evidence) return [];
    const details = [EVIDENCE_NAMES[evidence].toLowerCase(), dayCountWords(found)];
    if (againstKind) details.push('against its kind');
    return [
      ['', `${quoted(tag.name)} (${tag.kind}): ${signed(effect)} next-day strain; ${details.join('; ')}`],
    ];
  });
  const tooFew = effects.filter(({ effect }) => effect === null).length;
  return [
    ['Tags', `${effects.length} in all; that matter: ${lines.length}; with too few days to say: ${tooFew}`],
    ...lines,
  ];
}

export function reportOf(file: string, analysis: Analysis): string {
  const { history, journal, today } = analysis;
  const checkIns = counted(
    journal.days.flatMap((day) => CHECK_IN_KINDS.filter((kind) => day[kind])).length,
    'check-in',
  );
  const since = journal.days[0] ? `, from ${fullDate(journal.days[0].localDate)}` : '';
  const lines: Line[] = [
    ['Entries', `${checkIns} on ${counted(history.rated.length, 'day')}${since} up to ${fullDate(today)}`],
    ...scoreLines(analysis),
    ...tagLines(analysis),
    ...(analysis.experiment
      ? [['Trial', `Experiment ${resultLine(analysis.experiment)}`] satisfies Line]
      : []),
  ];
  return [file, ...lines.map(([label, text]) => `  ${label.padEnd(9)}${text}`), ''].join('\n');
}
