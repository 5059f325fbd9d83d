import { encode } from 'html-entities';
import { fullDate, withWeekday, type LocalDate } from '../../calendar';
import { counted, RATING_KEYS, RATING_NAMES, signed } from '../../journal';
import { ALPHA, BAND_DETAILS, HEALTH_POINTS, round, WEIGHTS } from '../../scoring';
import { dayCountWords, EFFECT_WINDOW_DAYS, EVIDENCE_NAMES } from '../../tags';
import { chartOf } from './chart';
import { comparisonsOf, type Comparison } from './comparison';
import { glanceOf } from './glance';
import { printedPage } from './printed-page';
import type { Summary } from './summary';

function table(head: string[], rows: string[][], className = ''): string {
  const cells = ([name = '', ...rest]: string[]) =>
    `<tr><th scope="row">${encode(name)}</th>${rest.map((cell) => `<td>${encode(cell)}</td>`).join('')}</tr>`;
  const heads = head.map((name) => `<th scope="col">${name}</th>`).join('');
  return `<table class="${className}"><thead><tr>${heads}</tr></thead><tbody>${rows.map(cells).join('\n')}</tbody></table>`;
}

/** What the person adds for the doctor. Both are optional. */
export interface OwnLines {
  name: string;
  help: string;
}

/** In characters. More would not leave the page room. */
export const OWN_LINE_LIMITS = { name: 60, help: 200 } as const;

function glance(summary: Summary, help: string): string {
  const lines = [...(help ? [{ name: 'What I want help with', text: help }] : []), ...glanceOf(summary)];
  const items = lines.map(({ name, text }) => `<dt>${name}</dt><dd dir="auto">${encode(text)}</dd>`);
  return `<dl>${items.join('\n')}</dl>`;
}

function score(summary: Summary): string {
  return `<section><h2>Score, from 0 to 100: higher is more strain. A gap is a day with no check-in</h2>${chartOf(summary)}</section>`;
}

function averages(summary: Summary): string {
  const { ratings, strain, sleep } = comparisonsOf(summary);
  const compared = (name: string, rows: Comparison[]) =>
    table(
      [name, `These ${summary.length} days`, `Previous ${summary.length}`],
      rows.map((row) => [row.name, row.now ?? '–', row.before ?? '–']),
    );
  const measured = summary.period.nights + summary.before.nights > 0;
  return `<div class="pair">
<section><h2>Average ratings, from 1 (worst) to 5 (best)</h2>${compared('Rating', ratings)}</section>
<section><h2>Score and sleep</h2>${compared('Measure', measured ? [...strain, ...sleep] : strain)}
<p class="soft small">${measured ? 'Length of sleep comes from a device or an imported file.' : 'Length of sleep was not recorded. Its quality is among the ratings.'}</p></section>
</div>`;
}

function tags({ tags: shown, weakerTags }: Summary): string {
  const title = `<h2>What came before harder and easier days, over the last ${EFFECT_WINDOW_DAYS} days</h2>`;
  if (shown.length === 0)
    return `<section>${title}<p>Nothing that was logged shows a link with the next day’s strain.</p></section>`;
  const rows = shown.map((found) => [
    found.tag.name,
    found.tag.kind,
    signed(found.effect ?? 0),
    dayCountWords(found),
    EVIDENCE_NAMES[found.evidence ?? 'early'],
  ]);
  const more = weakerTags > 0 ? ` Not shown: ${counted(weakerTags, 'weaker link')}.` : '';
  return `<section>${title}${table(['Logged', 'Listed as', 'Next-day strain', 'Days compared', 'Evidence'], rows, 'tags')}
<p class="soft small">An early sign may be chance. A confirmed link holds after allowing for the kind of day, that day’s own strain and the number of things logged. Neither shows a cause.${more}</p></section>`;
}

function footnote(): string {
  const weights = RATING_KEYS.map((key) => `${RATING_NAMES[key].toLowerCase()} ${WEIGHTS[key]}%`).join(', ');
  const { shortSleep, lowHrv, exercise } = HEALTH_POINTS;
  return `<footer><p><strong>This is a wellbeing tool, not a medical device.</strong> It does not diagnose or treat any condition, and its score is not a validated clinical measure. Anyone who is struggling should talk to a doctor or a qualified professional.</p>
<p>A day’s strain is a weighted mean of self-ratings (${weights}): all 5s give 0, a fine day 25 and all 1s 100. Measured short sleep adds ${shortSleep}, low heart rate variability ${lowHrv}, and exercise takes off ${-exercise}. The score is a running average of strain, ${round(ALPHA * 100)}% from each new day. High is ${BAND_DETAILS.high.from} or more.</p></footer>`;
}

function reflections(chosen: Summary['reflections']): string {
  if (chosen.length === 0) return '';
  const entries = chosen.map(
    ({ localDate, text }) =>
      `<div class="reflection"><h3>${withWeekday(localDate)}</h3><p dir="auto">${encode(text)}</p></div>`,
  );
  return `<section class="reflections"><h2>Selected reflections</h2>${entries.join('\n')}</section>`;
}

/** A page that needs nothing else to print. A reflection is on it only if its date is ticked. */
export function summaryPage(summary: Summary, ticked: ReadonlySet<LocalDate>, own?: OwnLines): string {
  const [name, help] = [own?.name.trim() ?? '', own?.help.trim() ?? ''];
  const { first, last, checkInDays } = summary.period;
  const body = `<h1>Wellbeing summary${name && ` <bdi>${encode(name)}</bdi>`}</h1>
<p class="soft">${fullDate(first)} to ${fullDate(last)} · self-reported on ${checkInDays} of ${summary.length} days · Burnout Score Tracker</p>
${glance(summary, help)}
${score(summary)}
${averages(summary)}
${tags(summary)}
${footnote()}
${reflections(summary.reflections.filter(({ localDate }) => ticked.has(localDate)))}`;
  return printedPage(`Wellbeing summary ${last}`, body);
}
