import { encode } from 'html-entities';
import { addDays, fullDate, mondayOf, shortDate } from '../calendar';
import { BANDS, counted, type Band } from '../journal';
import { BAND_DETAILS, bandOf } from '../scoring';
import {
  CONTRIBUTORS_FOR_A_MEDIAN,
  CONTRIBUTORS_FOR_SHARES,
  departmentsOf,
  departmentsReading,
  describeAction,
  directionOf,
  NO_CAUSE,
  POOL,
  quarterOf,
  sharesMargin,
  type GroupWeek,
  type TeamFigures,
} from '../teams';
import { lineChart, WASHES } from './summary/chart';
import { printedPage } from './summary/printed-page';

/** What one page holds, on A4 and on US Letter. */
const MOST_TEAMS = 12;
const MOST_ACTIONS = 3;
/** The chart takes the room of the team rows that are not needed. */
const ROW_HEIGHT = 16;

const INKS: Partial<Record<Band, string>> = { elevated: '#9C5428', high: '#744468' };
const GRID_STYLE = `
h2 { margin-top: 10px }
.reading { font: 16px/1.3 Georgia, serif }
h1, .line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
svg { margin-top: 0 }
.grid { table-layout: fixed; font-size: 11px; line-height: 13px }
.grid th, .grid td { padding: 1px 0; border: 1px solid #fff; text-align: center }
.grid th:first-child { width: 24%; padding-right: 8px; overflow: hidden; text-align: left; text-overflow: ellipsis }
.grid thead th { font-size: 9px }
${BANDS.map((band) => `.${band} { background: ${INKS[band] ?? WASHES[band]}; color: ${INKS[band] ? '#fff' : 'inherit'} }`).join('\n')}
`;

const cell = (value: number | null | undefined, className = '') =>
  `<td class="${className}">${value ?? '–'}</td>`;
const row = (name: string, cells: string[]) =>
  `<tr><th scope="row">${encode(name)}</th>${cells.join('')}</tr>`;

function grid(weeks: readonly GroupWeek[], rows: string[]): string {
  const heads = weeks.map(({ weekStart }) => `<th scope="col">${shortDate(weekStart)}</th>`).join('');
  return `<table class="grid"><thead><tr><th scope="col">Week of</th>${heads}</tr></thead><tbody>${rows.join('\n')}</tbody></table>`;
}

function whole(figures: TeamFigures): string {
  const { weeks, actions } = figures;
  const spareRows = Math.max(0, MOST_TEAMS - departmentsOf(figures).length);
  const { headline, detail } = directionOf(weeks);
  const chart = lineChart({
    label: 'Median score by week',
    first: weeks[0]!.weekStart,
    length: weeks.length,
    daysApart: 7,
    scores: weeks.flatMap(({ weekStart, medianScore }) =>
      medianScore === null ? [] : { localDate: weekStart, value: medianScore },
    ),
    marks: actions.map(({ date }) => mondayOf(date)),
    taller: spareRows * ROW_HEIGHT,
  });
  return `<section><h2>Weekly median score, from 0 to 100: higher is more strain</h2>
<p class="reading">${headline}</p><p>${detail}</p>${chart}</section>`;
}

function shares({ weeks }: TeamFigures): string {
  const bands = [...BANDS].reverse().map((band) =>
    row(
      `${BAND_DETAILS[band].name}, about %`,
      weeks.map(({ bandPct }) => cell(bandPct?.[band])),
    ),
  );
  const margins = row(
    'Give or take, points',
    weeks.map(({ bandPct, contributors }) => cell(bandPct && sharesMargin(contributors))),
  );
  const counts = row(
    'Contributors',
    weeks.map(({ contributors }) => cell(contributors)),
  );
  return `<section><h2>How many took part, and the share in each band</h2>
${grid(weeks, weeks.some(({ bandPct }) => bandPct) ? [counts, ...bands, margins] : [counts])}</section>`;
}

function teams(figures: TeamFigures): string {
  const departments = departmentsOf(figures).filter(({ weeks }) => weeks.length > 0);
  if (departments.length === 0) return '';
  const shown = departments.filter(({ id }, at) => at < MOST_TEAMS || id === POOL);
  const rows = shown.map(({ name, weeks }) =>
    row(
      name,
      figures.weeks.map(({ weekStart }) => {
        const median = weeks.find((week) => week.weekStart === weekStart)?.medianScore ?? null;
        return cell(median, typeof median === 'number' ? bandOf(median) : '');
      }),
    ),
  );
  const reading = departmentsReading(figures);
  const more = departments.length - shown.length;
  return `<section><h2>Median by team${more > 0 ? `: the ${MOST_TEAMS} under most strain, with ${more} more in the CSV` : ''}</h2>
${reading ? `<p class="reading line">${encode(reading.headline)}</p>` : ''}${grid(figures.weeks, rows)}</section>`;
}

/** Weeks outside the quarter count towards before and after. */
function done({ actions }: TeamFigures, all: TeamFigures): string {
  if (actions.length === 0) return '';
  const lines = actions.slice(-MOST_ACTIONS).map((action) => {
    const { who, around } = describeAction(action, all);
    return `<p class="small">▲ ${shortDate(action.date)}, ${encode(who)}: <strong>${encode(action.text)}</strong> ·
<span class="soft">${around}</span></p>`;
  });
  const earlier = actions.length - lines.length;
  return `<section><h2>Actions${earlier > 0 ? `: the latest ${lines.length}, with ${earlier} more in the CSV` : ''}</h2>${lines.join('\n')}</section>`;
}

/** One page for a board, which needs nothing else to print. `quarter` is one of `quartersOf(all)`. */
export function teamReport(organisation: string, all: TeamFigures, quarter: string): string {
  const weeks = all.weeks.filter(({ closed, weekStart }) => closed && quarterOf(weekStart) === quarter);
  const [first, last] = [weeks[0]!.weekStart, addDays(weeks[weeks.length - 1]!.weekStart, 6)];
  const figures = { ...all, weeks, actions: all.actions.filter(({ date }) => date >= first && date <= last) };
  const body = `<h1>${encode(organisation)}</h1>
<p class="soft">Strain report, ${quarter} · ${counted(weeks.length, 'week')} to ${fullDate(last)} · Burnout Score Tracker</p>
${whole(figures)}
${teams(figures)}
${shares(figures)}
${done(figures, all)}
<footer>Scores are self-reported by people who chose to take part, and are not a clinical measure. A dash is a figure withheld to protect them: a median needs ${CONTRIBUTORS_FOR_A_MEDIAN} contributors, shares need ${CONTRIBUTORS_FOR_SHARES} and are blurred, and small teams are pooled. ${figures.actions.length > 0 ? NO_CAUSE : ''}</footer>`;
  return printedPage(`Strain report, ${quarter}`, body, GRID_STYLE);
}
