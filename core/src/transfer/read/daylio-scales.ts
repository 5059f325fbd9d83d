import type { LocalDate } from '../../calendar';
import { foldName } from '../../journal';
import { plainName, type Note } from './collect';
import { FILE_LIMITS, refuseOver } from './limits';
import { numberIn } from './numbers';
import { quoted, type Scale } from './reading';

/** `Stress: Moderate 3/5` or `Focus: 7`. A duration such as `Sleep: 6:30` does not match. */
const READING = /^([^:]+): ?(?:.* )?([\d.,]+)(?: ?\/ ?(\d+))?$/;
const LONGEST_READING = 120;
/** A scale that does not say where it ends is taken to be the first of these that holds its values. */
const USUAL_HIGHS = [5, 10, 100];

/** Gathers the `scales` column, where a cell is like `Stress: Moderate 3/5 | Focus: 7`. */
export class ScaleCollector {
  private readonly scales = new Map<string, Omit<Scale, 'low'> & { most: number; note: Note }>();
  private readings = 0;

  /** Says whether the cell had a reading. */
  log(cell: string, localDate: LocalDate, note: Note): boolean {
    const parts = cell ? cell.split('|') : [];
    refuseOver((this.readings += parts.length), FILE_LIMITS.entries, 'readings of scales');
    const taken = parts.map(plainName).filter((text) => {
      const [, name, number = '', high = 0] = (text.length <= LONGEST_READING && READING.exec(text)) || [];
      const value = numberIn(number);
      if (!name || !(value <= (Number(high) || Infinity))) {
        if (text) note('notes', `${quoted(text)} is not a rating, and is not imported`);
        return false;
      }
      const scale = this.scales.get(foldName(name)) ?? {
        name: name.trim(),
        high: 0,
        most: 0,
        logs: [],
        note,
      };
      refuseOver(this.scales.set(foldName(name), scale).size, FILE_LIMITS.scales, 'different scales');
      scale.high = Math.max(scale.high, Number(high));
      scale.most = Math.max(scale.most, value);
      scale.logs.push({ localDate, value });
      return true;
    });
    return taken.length > 0;
  }

  finish(): Scale[] {
    return [...this.scales.values()].flatMap(({ name, high: stated, most, logs, note }) => {
      const high = stated >= Math.max(most, 2) ? stated : USUAL_HIGHS.find((usual) => most <= usual);
      if (!high) note('notes', `${quoted(name)} goes above 100, so it is no rating and is not imported`);
      const low = high === 100 || logs.some(({ value }) => value < 1) ? 0 : 1;
      return high ? [{ name, low, high, logs }] : [];
    });
  }
}
