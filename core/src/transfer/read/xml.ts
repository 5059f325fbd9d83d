import { decode } from 'html-entities';
// @ts-expect-error It ships no types. What is used of it is declared below.
import { Parser } from 'saxen';

export type Attributes = Record<string, string | undefined>;

interface SaxParser {
  on(event: 'openTag', listener: (name: string, attributes: () => Attributes) => void): void;
  on(event: 'closeTag' | 'text' | 'cdata', listener: (value: string) => void): void;
  on(event: 'error', listener: () => never): void;
  parse(xml: string): void;
}

interface Visitor {
  open?(name: string, attributes: () => Attributes): void;
  close?(name: string): void;
  text?(text: string): void;
}

export const decodeXml = (text = '') => (text.includes('&') ? decode(text, { level: 'xml' }) : text);

const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1);

/** Visits a document in order and keeps none of it. Names come without their prefix, and text undecoded. */
export function visitXml(xml: string, visitor: Visitor, malformed: () => Error): void {
  const parser: SaxParser = new Parser();
  parser.on('openTag', (name, attributes) => visitor.open?.(withoutPrefix(name), attributes));
  parser.on('closeTag', (name) => visitor.close?.(withoutPrefix(name)));
  parser.on('text', (text) => visitor.text?.(text));
  parser.on('cdata', (text) => visitor.text?.(text.replaceAll('&', '&amp;')));
  parser.on('error', () => {
    throw malformed();
  });
  parser.parse(xml);
}
