import { figure } from '../calendar';

/** Length in Unicode code points, which is how the server counts. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

export function shorten(text: string, limit: number): string {
  return text.length <= limit ? text : Array.from(text).slice(0, limit).join('');
}

/** Whether `cleanText` would do no more than trim it. The first test is far quicker, and nearly always enough. */
export const isClean = (text: string) => !/[\0\ud800-\udfff]/.test(text) || cleanText(text) === text.trim();

/** Trims, and drops what Postgres cannot store: NUL and halves of surrogate pairs. */
export function cleanText(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '').trim();
}

/** Two names are the same name when these are equal. */
export function foldName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** `1 day`, `3 days` */
export function counted(count: number, noun: string, plural = `${noun}s`): string {
  return `${figure(count)} ${count === 1 ? noun : plural}`;
}

/** `1 entry`, `7,306 entries` */
export const entryCount = (count: number) => counted(count, 'entry', 'entries');

/** `+8`, `−4` or `0`, with a true minus sign. */
export function signed(points: number): string {
  if (points === 0) return '0';
  return points > 0 ? `+${points}` : `−${-points}`;
}

/** `5 h 0 min` */
export function hoursAndMinutes(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
