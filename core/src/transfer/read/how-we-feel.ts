import { cleanText } from '../../journal';
import { dateReader, timeAfterDate } from './dates';
import { Diary } from './diary';
import { countIn, sleepMinutesIn } from './numbers';
import type { Reading, ReadOptions } from './reading';
import {
  columnsOf,
  isSummary,
  notesFor,
  noteUnreadColumns,
  refuseIfCutOff,
  refuseIfSlipped,
  takeRows,
  textIn,
  type Table,
} from './table';
import { refuseIfHours } from './whole-columns';

const TAG_COLUMNS = ['Tags (People)', 'Tags (Places)', 'Tags (Events)'] as const;
const TEXT_COLUMNS = ['Notes', 'Reflections', 'Takeaways'] as const;
const COLUMNS = ['Date', 'Mood', 'Sleep', 'Steps', ...TAG_COLUMNS, ...TEXT_COLUMNS] as const;

const words = (list: string) => list.split(/,\s+/);

/** Common emotion words, placed so that an ordinary, fine day is a 4. The person can move any. */
const KNOWN_MOODS = {
  5: words(`accomplished, alive, amazed, blessed, blissful, cheerful, delighted, ecstatic, elated, empowered,
    energized, enthusiastic, excited, exhilarated, fulfilled, grateful, happy, inspired, joyful, loved, proud,
    serene, successful, thrilled, upbeat`),
  4: words(`accepted, appreciated, at ease, balanced, calm, carefree, chill, comfortable, compassionate, confident,
    connected, content, curious, determined, eager, engaged, focused, good, hopeful, included, mellow, motivated,
    optimistic, peaceful, playful, pleasant, pleased, productive, relaxed, relieved, respected, safe, satisfied,
    secure, supported, thankful, thoughtful, tranquil, understood, valued`),
  3: words(`apathetic, bored, concerned, confused, disengaged, fatigued, jittery, meh, neutral, peeved, restless,
    sleepy, tired, uneasy`),
  2: words(`angry, annoyed, anxious, apprehensive, ashamed, disappointed, disconnected, discouraged, disheartened,
    down, drained, embarrassed, envious, excluded, exhausted, frustrated, glum, guilty, insecure, irritated,
    jealous, lonely, lost, nervous, numb, overwhelmed, pessimistic, pressured, sad, scared, spent, stressed, tense,
    troubled, worried`),
  1: words(`burned out, depressed, despair, enraged, furious, helpless, hopeless, livid, miserable, panicked,
    terrified, trapped, worthless`),
};

/** A cell holds plain text, or a JSON list of texts. */
function textsIn(cell: string): string[] {
  if (!cell.startsWith('[')) return [cell];
  try {
    const list: unknown[] = JSON.parse(cell);
    return list.every((text) => typeof text === 'string') ? list.map(cleanText) : [cell];
  } catch {
    return [cell];
  }
}

/** Several rows a day, newest first. */
export function readHowWeFeel(table: Table, options: ReadOptions): Reading {
  const at = columnsOf(table, COLUMNS);
  refuseIfCutOff(table);
  refuseIfHours(table, at.Sleep);
  const diary = new Diary('howWeFeel', options, KNOWN_MOODS);
  const note = notesFor(table, diary.reading);
  const filled = (index: number) => table.rows.some((row) => /[^\s0.,]/.test(row.cells[index] ?? ''));
  const empty = [...table.keys.keys()].filter((index) => !filled(index));
  noteUnreadColumns(table, diary.reading, [...Object.values(at), ...empty]);
  const dates = table.rows.map((row) => ({ line: row.line, text: textIn(row, at.Date) }));
  const dateIn = dateReader(dates, at.Date, options);

  takeRows(table, diary.reading, (row) => {
    refuseIfSlipped(table, row);
    const cell = (column: (typeof COLUMNS)[number]) => textIn(row, at[column]);
    if (isSummary(cell('Date'))) return false;
    const date = dateIn(cell('Date'));
    const moment = diary.momentAt(date, timeAfterDate(cell('Date')), { date: at.Date, time: at.Date });
    const sleep = sleepMinutesIn(cell('Sleep'), at.Sleep);
    const steps = countIn(cell('Steps'), at.Steps, 'steps');
    const text = TEXT_COLUMNS.map(cell).flatMap(textsIn).filter(Boolean).join('\n');
    return [
      diary.feel(moment, diary.tags.namesIn(cell('Mood'), ';')),
      diary.measure(date, 'sleepMinutes', sleep),
      diary.measure(date, 'steps', steps),
      diary.write(moment, text, -row.line, note(row.line, at.Notes)),
      ...TAG_COLUMNS.map((column) =>
        diary.tag(moment, diary.tags.namesIn(cell(column), ';'), note(row.line, at[column])),
      ),
    ].includes(true);
  });
  return diary.finish();
}
