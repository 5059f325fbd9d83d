import { FILE_LIMITS, refuseOver } from './limits';

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Array.from('"\\,[{', (sign) => sign.charCodeAt(0));

/** Counts before anything is parsed, because a value of two bytes can take fifty in memory. */
export function refuseIfTooManyValues(json: Uint8Array): void {
  let values = 0;
  let inString = false;
  for (let at = 0; at < json.length && values <= FILE_LIMITS.jsonValues; at++) {
    const byte = json[at];
    if (byte === QUOTE) inString = !inString;
    else if (inString) at += byte === BACKSLASH ? 1 : 0;
    else if (byte === COMMA || byte === BRACKET || byte === BRACE) values++;
  }
  refuseOver(values, FILE_LIMITS.jsonValues, 'JSON values');
}
