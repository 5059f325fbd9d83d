import { strToU8, zipSync } from 'fflate';
import { dayNumber } from '../../calendar';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DAY_MS = 86_400_000;

/** The XML of a workbook as Excel lays it out: shared strings, and dates as formatted numbers. */
export function workbookParts(sheets) {
  const strings = [];
  const cell = (value, address) => {
    if (value === null) return `<c r="${address}" s="1"/>`;
    if (typeof value === 'string') return `<c r="${address}" t="s"><v>${strings.push(value) - 1}</v></c>`;
    if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
    return `<c r="${address}" s="1"><v>${value.getTime() / DAY_MS - dayNumber('1899-12-30')}</v></c>`;
  };
  const row = (values, at) =>
    `<row r="${at + 1}">${values.map((value, column) => cell(value, String.fromCharCode(65 + column) + (at + 1))).join('')}</row>`;
  const each = (write) => Object.keys(sheets).map((name, at) => write(name, at + 1));
  return {
    ...Object.fromEntries(
      each((name, id) => [
        `xl/worksheets/sheet${id}.xml`,
        `<worksheet xmlns:r="${RELATIONS}"><sheetData>${sheets[name].map(row).join('')}</sheetData></worksheet>`,
      ]),
    ),
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>${each((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="s${id}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, id) => `<Relationship Id="s${id}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${id}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/sharedStrings.xml': `<sst>${strings.map((text) => `<si><t>${text}</t></si>`).join('')}</sst>`,
  };
}

export const zipOfParts = (parts) =>
  zipSync(Object.fromEntries(Object.entries(parts).map(([path, text]) => [path, strToU8(text)])), {
    level: 1,
  });

export const workbookOf = (sheets) => zipOfParts(workbookParts(sheets));
