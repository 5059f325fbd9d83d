import { FILE_LIMITS, refuseOver } from './limits';

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Array.from(
  '"\\,[]{}',
  (sign) => sign.charCodeAt(0),
);

/** Counts before anything is parsed, because a value of two bytes can take a hundred in memory. */
export function refuseIfTooManyValues(json: Uint8Array): void {
  /** The lists and objects that are open. An object's entries cost far more than a list's. */
  const open: { entries: number; most: number }[] = [];
  let values = 0;
  let inString = false;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) inString = !inString;
    else if (inString) at += byte === BACKSLASH ? 1 : 0;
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
