import { FILE_LIMITS, refuseOver } from './limits';

const QUOTE = 0x22;
const COMMA = 0x2c;
const OPEN_LIST = 0x5b;
const BACKSLASH = 0x5c;
const CLOSE_LIST = 0x5d;
const OPEN_OBJECT = 0x7b;
const CLOSE_OBJECT = 0x7d;

function endOfString(json: Uint8Array, start: number): number {
  let at = start + 1;
  while (at < json.length && json[at] !== QUOTE) at += json[at] === BACKSLASH ? 2 : 1;
  return at;
}

/** Counts before anything is parsed, because a value of two bytes can take a hundred in memory. */
export function refuseIfTooManyValues(json: Uint8Array): void {
  /** The lists and objects that are open. An object's entries cost far more than a list's. */
  const open: { entries: number; most: number }[] = [];
  let values = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) at = endOfString(json, at);
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) open.pop();
    else if (byte === COMMA || byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (byte !== COMMA)
        open.push({ entries: 0, most: byte === OPEN_LIST ? FILE_LIMITS.entries : FILE_LIMITS.lines });
      const inner = open.at(-1);
      if (inner) refuseOver(++inner.entries, inner.most, 'entries');
      refuseOver(open.length, FILE_LIMITS.jsonDepth, 'levels of JSON');
      refuseOver(++values, FILE_LIMITS.jsonValues, 'JSON values');
    }
  }
}
