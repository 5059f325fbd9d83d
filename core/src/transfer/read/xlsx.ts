// The cells of an .xlsx file, as a CSV file would hold them. Workbook libraries build every sheet whole before
// they can be stopped, which a file of 5 kB can make take gigabytes. This counts as the XML is parsed.
import { dayNumber } from '../../calendar';
import { FILE_LIMITS, refuseOver } from './limits';
import { UnreadableFile } from './reading';
import { isBlank, type Row } from './table';
import { textOf } from './text';
import { decodeXml, visitXml, type Attributes } from './xml';
import { unpack } from './zip-file';

export interface Sheet {
  name: string;
  /** Without the empty ones. A row's number stands for its line. */
  rows: Row[];
}

const NEEDED_PART =
  /^xl\/(_rels\/workbook\.xml\.rels|workbook\.xml|styles\.xml|sharedStrings\.xml|worksheets\/[^/]+)$/i;
/** The built-in number formats that show a date or a time, East Asian ones included. */
const DATE_FORMAT_ID = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
const SECONDS_A_DAY = 86_400;

const damaged = () =>
  new UnreadableFile('cutOff', 'This workbook is damaged. Open it and save it again, or save it as CSV.');

/** Gathers the text of one cell or shared string, without its formula or its phonetic guide. */
class CellText {
  private raw = '';
  private inValue = false;
  private inGuide = false;

  enter(name: string, inside: boolean): void {
    if (name === 'rPh') this.inGuide = inside;
    if (name === 'v' || name === 't') this.inValue = inside;
  }

  add(text: string): void {
    if (this.inValue && !this.inGuide) this.raw += text;
    // An escaped character takes up to ten.
    refuseOver(this.raw.length / 10, FILE_LIMITS.cellCharacters, 'characters in one cell');
  }

  take(): string {
    const text = decodeXml(this.raw);
    this.raw = '';
    return text
      .replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
      .replace(/\r\n?/g, '\n');
  }
}

function sharedStringsIn(xml: string): string[] {
  const strings: string[] = [];
  const cell = new CellText();
  const close = (name: string) =>
    name === 'si'
      ? refuseOver(strings.push(cell.take()), FILE_LIMITS.cells, 'cells')
      : cell.enter(name, false);
  visitXml(xml, { open: (name) => cell.enter(name, true), text: (text) => cell.add(text), close }, damaged);
  return strings;
}

/** For each style, whether it shows a number as a date or a time. */
function dateStylesIn(xml: string): boolean[] {
  const custom = new Map<string, boolean>();
  const styles: boolean[] = [];
  let inCellStyles = false;
  visitXml(
    xml,
    {
      open(name, attributes) {
        if (name === 'cellXfs') inCellStyles = true;
        if (name !== 'numFmt' && !(name === 'xf' && inCellStyles)) return;
        const { numFmtId: id = '', formatCode = '' } = attributes();
        if (name === 'xf') return void styles.push(custom.get(id) ?? DATE_FORMAT_ID.test(id));
        // Quoted words, escaped letters and colours are no part of a date.
        custom.set(
          id,
          /[ymdh]/i.test(decodeXml(formatCode.slice(0, 255)).replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '')),
        );
      },
      close: (name) => void (inCellStyles &&= name !== 'cellXfs'),
    },
    damaged,
  );
  return styles;
}

/** Dates are days since the workbook's first day, and a time is a fraction of one. */
function dateText(days: number, firstDay: number): string {
  const stamp: string | null = new Date(Math.round((firstDay + days) * SECONDS_A_DAY) * 1000).toJSON();
  const [date, time] = [stamp?.slice(0, 10), stamp?.slice(11, 16)];
  if (!date || !time) return String(days);
  if (days >= 0 && days < 1) return time;
  return Number.isInteger(days) ? date : `${date} ${time}`;
}

const columnOf = (address: string) =>
  [...(/^[A-Z]{1,3}/.exec(address)?.[0] ?? '')].reduce(
    (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
    0,
  );

/** The workbook's sheets, in order. Each is parsed only when it is asked for. */
export function* sheetsOf(bytes: Uint8Array): Generator<Sheet> {
  const unpacked = unpack(bytes, (path) => NEEDED_PART.test(path), FILE_LIMITS.bytes);
  const parts = new Map(Object.entries(unpacked).map(([path, content]) => [path.toLowerCase(), content]));
  /** Returns a part's text only once, so that a workbook which names one sheet many times cannot multiply the work. */
  const take = (path: string, fallback?: string) => {
    const key = `xl/${path.replace(/^\/xl\//, '')}`.toLowerCase();
    const content = parts.get(key);
    if (!parts.delete(key) && !fallback) throw damaged();
    return content ? textOf(content) : fallback!;
  };

  const listed: { name: string; id?: string }[] = [];
  const paths = new Map<string | undefined, string>();
  let firstDay = dayNumber('1899-12-30');
  for (const path of ['workbook.xml', '_rels/workbook.xml.rels']) {
    const open = (name: string, attributes: () => Attributes) => {
      const all = attributes();
      if (name === 'workbookPr' && /1|true/.test(all.date1904 ?? '')) firstDay = dayNumber('1904-01-01');
      if (name === 'Relationship' && all.Type?.endsWith('/worksheet')) paths.set(all.Id, all.Target ?? '');
      const id = Object.entries(all).find(([key]) => key.endsWith(':id'))?.[1];
      if (name === 'sheet')
        refuseOver(listed.push({ name: decodeXml(all.name), id }), FILE_LIMITS.zipEntries, 'sheets');
    };
    visitXml(take(path), { open }, damaged);
  }
  if (paths.size === 0) throw damaged();
  const strings = sharedStringsIn(take('sharedStrings.xml', '<sst/>'));
  const dateStyles = dateStylesIn(take('styles.xml', '<styleSheet/>'));
  const totals = { cells: 0, characters: 0 };

  function shown(value: string, { t: type = 'n', s: style }: Attributes): string {
    if (value === '') return '';
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    if (type === 's' && strings[Number(value)] === undefined) throw damaged();
    if (type === 's') return strings[Number(value)]!;
    const number = type === 'n' ? Number(value) : NaN;
    if (Number.isNaN(number)) return value;
    // A spreadsheet shows 15 digits, so a formula's 2.9999999999999996 is a 3.
    return dateStyles[Number(style ?? 0)]
      ? dateText(number, firstDay)
      : String(Number(number.toPrecision(15)));
  }

  function rowsIn(xml: string): Row[] {
    const rows: Row[] = [];
    const text = new CellText();
    let row: Row = { line: 0, cells: [] };
    let cell: Attributes = {};
    let column = 0;
    const open = (name: string, attributes: () => Attributes) => {
      if (name === 'row') [row, column] = [{ line: Number(attributes().r) || row.line + 1, cells: [] }, 0];
      else if (name === 'c') column = columnOf((cell = attributes()).r ?? '') || column + 1;
      else text.enter(name, true);
    };
    const close = (name: string) => {
      text.enter(name, false);
      if (name === 'row' && row.cells.length > 0) refuseOver(rows.push(row), FILE_LIMITS.lines, 'rows');
      const value = name === 'c' ? shown(text.take(), cell) : '';
      // One long text can fill any number of cells, at a few bytes each.
      refuseOver((totals.characters += value.length), FILE_LIMITS.bytes, 'characters');
      if (isBlank(value)) return;
      if (column <= row.cells.length) throw damaged();
      refuseOver((totals.cells += column - row.cells.length), FILE_LIMITS.cells, 'cells');
      while (row.cells.length < column - 1) row.cells.push('');
      row.cells.push(value);
    };
    visitXml(xml, { open, close, text: (value) => text.add(value) }, damaged);
    return rows;
  }

  for (const { name, id } of listed) {
    const path = paths.get(id);
    // A chart can have a tab of its own, with no cells.
    if (path !== undefined) yield { name, rows: rowsIn(take(path)) };
  }
}
