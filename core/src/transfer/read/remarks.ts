import { groupBy } from 'es-toolkit/array';
import { figure } from '../../calendar';
import type { Remark } from './reading';

/** This many of a kind are each given in full. More are summed up. */
const MOST_IN_FULL = 10;
const EXAMPLES = 3;
const MOST_RUNS = 12;
const MOST_KINDS = 30;

/** `line 4, column 2 (energy): “7” is not a whole number from 1 to 5` */
export function describeRemark({ file, line, isEntry, column, reason }: Remark): string {
  const place = [
    file,
    `${isEntry ? 'entry' : 'line'} ${line}`,
    column && `column ${column.number} (${column.name})`,
  ];
  return `${place.filter(Boolean).join(', ')}: ${reason}`;
}

/** Remarks are of one kind when they differ only in their line and in the value that they quote. */
const kindOf = ({ file, column, reason }: Remark) =>
  `${file} ${column?.number} ${reason.replace(/“.*”|\d+ \w+ \d{4}|\d+/g, '')}`;

/** `5 to 9, 12, 20 to 31` */
function linesOf(remarks: readonly Remark[]): string {
  const runs: [first: number, last: number][] = [];
  for (const line of new Set(remarks.map((remark) => remark.line))) {
    const run = runs.at(-1);
    if (run && line === run[1] + 1) run[1] = line;
    else runs.push([line, line]);
  }
  const words = runs
    .slice(0, MOST_RUNS)
    .map(([first, last]) => (first === last ? first : `${first} to ${last}`));
  return words.join(', ') + (runs.length > MOST_RUNS ? ' and others' : '');
}

/** Describes remarks in a few lines, however many there are. */
export function sumUp(remarks: readonly Remark[]): string[] {
  const kinds = Object.values(groupBy(remarks, kindOf));
  const lines = kinds.slice(0, MOST_KINDS).flatMap((alike) => {
    if (alike.length <= MOST_IN_FULL) return alike.map(describeRemark);
    const isSame = alike.every(({ reason }) => reason === alike[0]!.reason);
    const rest = alike.slice(isSame ? 1 : EXAMPLES);
    const examples = alike.slice(0, -rest.length).map(describeRemark);
    const where = `${rest[0]!.isEntry ? 'in entries' : 'on lines'} ${linesOf(rest)}`;
    return [...examples.slice(0, -1), `${examples.at(-1)}; ${figure(rest.length)} more like this, ${where}`];
  });
  const others = kinds.slice(MOST_KINDS).flat();
  return others.length > 0 ? [...lines, `${figure(others.length)} more of other kinds`] : lines;
}
