import { entriesOf, sumUp } from '..';
import { BEARABLE, HOW_WE_FEEL, PIXY } from '../testing/diaries';
import { entriesIn, named, read } from '../testing/files';

/** `2026-03-02 morning: energy 4, mood 3` */
const ratingsOf = ({ checkins }) =>
  checkins
    .map(({ localDate, kind, ...ratings }) => {
      const given = Object.entries(ratings).filter(([, value]) => value);
      return `${localDate} ${kind}: ${given.map((pair) => pair.join(' ')).join(', ')}`;
    })
    .sort();

describe('Bearable', () => {
  test('observations become check-ins, sleep, tags and a reflection, and the rest is listed', async () => {
    const reading = await read(BEARABLE);
    const entries = named(entriesOf(reading));
    expect(ratingsOf(entries)).toEqual([
      '2026-03-02 evening: day 3',
      '2026-03-02 morning: energy 4, mood 3, sleep 2',
    ]);
    expect(entries).toMatchObject({
      healthdays: [{ localDate: '2026-03-02', sleepMinutes: 405 }],
      taglogs: ['2026-03-02 Late screen', '2026-03-02 Caffeine - Little'],
      reflections: [{ text: 'Slow start\n\nGood news, at last\n\nStill awake' }],
    });
    expect(sumUp([...reading.problems, ...reading.notes])).toEqual([
      'line 9: Meds/Supplements rows are not imported',
      'line 12: this row has nothing to import',
    ]);
  });

  test('the newer layout, saved again by a spreadsheet, reads the same', async () => {
    const newer = BEARABLE.replace('date,', 'date,date formatted,')
      .replace(/^"(\d).*?",/gm, '$&2026-03-0$1,')
      .replace('6:45', '06:45:00');
    expect(named(await entriesIn(newer))).toEqual(named(await entriesIn(BEARABLE)));
  });

  test('a wrong amount or time leaves its whole row out', async () => {
    const reading = await read(
      BEARABLE.replace('"5","Flat"', '"11","Flat"').replace('"am"', '"dawn"').replace('6:45', '6.75'),
    );
    expect(sumUp(reading.problems)).toEqual([
      'line 2, column 5 (rating/amount): “11” is not a whole number from 1 to 10',
      'line 3, column 3 (time of day): “dawn” is not a time, such as 21:10 or 9:05 PM',
      'line 5, column 5 (rating/amount): “6.75” is not a length of sleep, such as 7:15',
    ]);
    expect(reading.entries.reflections[0].text).not.toContain('Slow start');
  });
});

describe('How We Feel', () => {
  test('words are placed, Sleep is minutes, and lists of texts are joined', async () => {
    const reading = await read(HOW_WE_FEEL);
    const entries = named(entriesOf(reading));
    expect(reading.moods.filter(({ rating }) => !rating)).toMatchObject([{ name: 'Wistful' }]);
    expect(ratingsOf(entries)).toEqual(['2026-03-03 evening: day 3', '2026-03-03 morning: mood 5']);
    expect(entries).toMatchObject({
      healthdays: [{ localDate: '2026-03-03', sleepMinutes: 388, steps: 6400 }],
      taglogs: ['Home', 'Family', 'Cooking', 'Chores'].map((name) => `2026-03-03 ${name}`),
      reflections: [{ text: 'Sun on the bus\n\nLate dinner\nOne\nTwo\n[sic] rest' }],
    });
    expect(reading.notes.map(({ column }) => column.name)).toEqual(['Mood Key', 'Weather']);
  });

  test('a file without its tag columns is known by its dates', async () => {
    expect((await read('Date,Mood,Sleep\n2026 Tue Mar 3 8:05 AM,Calm,400\n')).format).toBe('howWeFeel');
  });
});

describe('Pixy', () => {
  const withItems = (...items) => JSON.stringify({ items });

  test('items become check-ins, tags and reflections, and the passcode is not kept', async () => {
    const reading = await read(PIXY);
    const entries = named(entriesOf(reading));
    expect(ratingsOf(entries)).toEqual(['2026-03-02 evening: day 2', '2026-03-03 morning: mood 5, sleep 4']);
    expect(entries).toMatchObject({ taglogs: ['2026-03-03 Run'], reflections: [{ text: 'Rough' }] });
    expect(JSON.stringify(reading, (key, value) => (/id$/i.test(key) ? '' : value))).not.toContain('4821');
  });

  test('an older file, with keyed items and its tags among the settings, reads the same', async () => {
    const { items, tags } = JSON.parse(PIXY);
    const older = {
      items: Object.fromEntries(items.map((item) => [`k${item.id}`, item])),
      settings: { tags },
    };
    expect(named(await entriesIn(JSON.stringify(older)))).toEqual(named(await entriesIn(PIXY)));
  });

  test.each([
    ['2026-03-03T00:00:00', '2026-03-03 evening: day 4'],
    ['2026-03-03T08:00:00-11:00', '2026-03-03 morning: mood 4'],
    ['2026-03-03T01:30:00', '2026-03-02 evening: day 4'],
    ['2026-03-04T02:00:00', '2026-03-03 evening: day 4'],
    ['2026-03-02T22:00:00', '2026-03-03 morning: mood 4'],
  ])('an item of 3 March with the time %s is %s', async (dateTime, expected) => {
    const entries = await entriesIn(withItems({ date: '2026-03-03', dateTime, rating: 'good' }));
    expect(ratingsOf(entries)).toEqual([expected]);
  });

  test('a wrong item is listed by its place', async () => {
    const { problems, taken } = await read(
      withItems(
        { date: '2026-03-03', rating: 'fine' },
        { rating: 'bad' },
        { date: '2026-03-03', rating: 'bad' },
      ),
    );
    expect(sumUp(problems)).toEqual([
      'entry 1: “fine” is not one of Pixy’s ratings, such as “good”',
      'entry 2: date is missing or not valid',
    ]);
    expect(taken).toBe(1);
  });
});
