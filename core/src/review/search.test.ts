import fc from 'fast-check';
import { addDays } from '../calendar';
import { journalOf } from '../journal';
import { searchReflections, searchWords, snippetOf } from './search';

const daysOf = (...texts) =>
  journalOf({ reflections: texts.map((text, at) => ({ localDate: addDays('2026-03-01', at), text })) }).days;
const found = (query, ...texts) =>
  searchReflections(daysOf(...texts), searchWords(query)).map(({ text }) => text);
const marked = (text, query) =>
  snippetOf(text, searchWords(query))
    .map((part) => (part.match ? `[${part.text}]` : part.text))
    .join('');

test.each([
  ['cafe', 'At the CAFÉ', 'At the [CAFÉ]'],
  ['CAFÉ', 'at the cafe', 'at the [cafe]'],
  ['cafe', 'cafe\u0301 again', '[cafe\u0301] again'],
  ['strasse', 'Die Straße war leer', 'Die [Straße] war leer'],
  ['lodz soren', 'Søren in Łódź', '[Søren] in [Łódź]'],
  ["couldn't", 'I couldn’t sleep', 'I [couldn’t] sleep'],
  ['istanbul', 'İSTANBUL trip', '[İSTANBUL] trip'],
  ['κοπος', 'ΚΌΠΟΣ', '[ΚΌΠΟΣ]'],
  ['疲れ', '今日は疲れた', '今日は[疲れ]た'],
  ['😴', 'so 😴 today', 'so [😴] today'],
  ['a+*', 'not a+* at all', 'not [a+*] at all'],
  ['didnt', 'I didn’t go', 'I [didn’t] go'],
  ['didn’t', 'I didnt go', 'I [didnt] go'],
  ['rota,', 'The rota; again', 'The [rota]; again'],
  ['(rota). 10:30.', 'Rota at 10:30, not 10', '[Rota] at [10:30], not 10'],
  ['?!', 'Again?!', 'Again[?!]'],
  [' "late  meeting" ', 'Meeting ran\nlate', '[Meeting] ran [late]'],
])('%j finds %j', (query, text, snippet) => {
  expect(found(query, 'Nothing of note', text)).toEqual([text]);
  expect(marked(text, query)).toBe(snippet);
});

test('every word must be there, and the newest reflection comes first', () => {
  expect(found('run rain', 'A run in the rain', 'A run', 'Rain, no run')).toEqual([
    'Rain, no run',
    'A run in the rain',
  ]);
});

test('with nothing typed, every reflection is listed', () => {
  expect(found('  ', 'One', '', 'Two')).toEqual(['Two', 'One']);
});

test('a long reflection is cut between words around its first match', () => {
  const snippet = marked(`${'before '.repeat(60)}the Deadline${' after'.repeat(60)}`, 'deadline');
  expect(snippet).toMatch(/^…(before )+the \[Deadline\]( after)+…$/);
  expect(snippet.length).toBeLessThan(170);
});

test("any piece of a reflection finds it, and the snippet marks a match in the person's own words", () => {
  const letters = fc.constantFrom(...'abcXYZ éÉßñøΣς’😴疲');
  fc.assert(
    fc.property(fc.array(letters, { maxLength: 400, size: 'max' }), fc.nat(), (characters, seed) => {
      const text = characters.join('');
      const from = seed % (characters.length + 1);
      const query = characters.slice(from, from + 5).join('');
      fc.pre(/[^ ’]/.test(query));
      expect(found(query, text)).toEqual([text]);
      const parts = snippetOf(text, searchWords(query));
      expect(parts.some(({ match }) => match)).toBe(true);
      const shown = parts.map((part) => part.text).join('');
      expect(text.replace(/ +/g, ' ')).toContain(shown.replaceAll('…', ''));
    }),
    { seed: 1 },
  );
});
