import { minutesOf, parseClockTime, slotAt, steadySchedule } from '../../calendar';
import type { CheckInKind, LocalDate, Slot } from '../../calendar';
import { blankSummary } from '../../health';
import { foldName, LIMITS, shorten, RATINGS } from '../../journal';
import type { HealthDay, Rating, RatingKey } from '../../journal';
import { cutToLimit, plainName, TagCollector, type Note } from './collect';
import { outOfRange } from './dates';
import { FILE_LIMITS, refuseOver } from './limits';
import { BadCell, emptyReading, quoted, type Mood, type Reading, type ReadOptions } from './reading';

/** When an entry was made. `when` sorts a day's entries. */
export type Moment = Slot & { when: string };

/** The columns to name in a message about a wrong date or time. */
interface Columns {
  date?: number;
  time?: number;
}

/** Where an entry that has only a part of the day sorts among those that have a time. */
const USUAL_TIMES = { morning: '09:00', evening: '21:00' };

/**
 * Gathers another app's entries, of which a day can have many. Each method that adds returns whether there was
 * anything to add. None of those throws a BadCell, so a reader checks all of a row's cells first and a wrong row
 * adds nothing.
 */
export class Diary {
  readonly reading: Reading;
  readonly tags: TagCollector;
  private readonly moods = new Map<string, Mood>();
  private readonly health = new Map<LocalDate, HealthDay>();
  private readonly texts = new Map<LocalDate, { when: string; order: number; text: string; note: Note }[]>();

  constructor(
    format: Reading['format'],
    private readonly options: ReadOptions,
    private readonly knownMoods?: Record<Rating, readonly string[]>,
  ) {
    this.reading = emptyReading(format);
    this.tags = new TagCollector(this.reading);
  }

  /** The day and check-in that a time falls in. With no time, the evening. */
  momentAt(date: LocalDate, text: string, columns: Columns = {}): Moment {
    if (!text) return this.momentIn(date, 'evening', columns);
    const time = text.length < 20 && parseClockTime(text);
    if (!time) throw new BadCell(columns.time, `${quoted(text)} is not a time, such as 21:10 or 9:05 PM`);
    const slot = slotAt({ date, minutes: minutesOf(time) }, this.options.schedule ?? steadySchedule());
    return { ...this.momentIn(slot.localDate, slot.kind, columns), when: `${date} ${time}` };
  }

  momentIn(localDate: LocalDate, kind: CheckInKind, columns: Columns = {}): Moment {
    const reason = outOfRange(localDate, this.options.today);
    if (reason) throw new BadCell(columns.date, reason);
    return { localDate, kind, when: `${localDate} ${USUAL_TIMES[kind]}` };
  }

  /** Moods that have a name and no number. */
  feel({ localDate, kind }: Moment, written: readonly string[]): boolean {
    const names = written
      .map((name) => plainName(shorten(name.slice(0, 200), LIMITS.tagName)))
      .filter(Boolean);
    for (const name of names) {
      const key = foldName(name);
      const mood = this.moods.get(key) ?? {
        name,
        count: 0,
        rating: RATINGS.find((rating) => this.knownMoods?.[rating].includes(key)) ?? null,
      };
      refuseOver(this.moods.set(key, mood).size, FILE_LIMITS.moods, 'different names in its mood column');
      mood.count++;
      this.reading.moodLogs.push({ localDate, kind, mood: mood.name });
    }
    return names.length > 0;
  }

  rate(date: LocalDate, key: RatingKey, value: number | null): boolean {
    if (value !== null) this.reading.ratingLogs.push({ localDate: this.upToToday(date), key, value });
    return value !== null;
  }

  /** Every tag starts as a booster: its kind can be suggested only once the moods are placed. */
  tag({ localDate }: Moment, names: readonly string[], note: Note): boolean {
    for (const name of names) this.tags.log(name, 'booster', localDate, note);
    return names.length > 0;
  }

  /** Each entry repeats the date's total so far, so the largest counts. A zero is an unworn watch. */
  measure(date: LocalDate, key: 'sleepMinutes' | 'steps', value: number | null): boolean {
    if (!value) return false;
    const localDate = this.upToToday(date);
    const day = this.health.get(localDate) ?? blankSummary(localDate);
    this.health.set(localDate, { ...day, [key]: Math.max(day[key] ?? 0, value) });
    return true;
  }

  /** Adds to the day's reflection. `order` sorts texts that have the same time. */
  write({ localDate, when }: Moment, text: string, order: number, note: Note): boolean {
    if (!text) return false;
    const texts = this.texts.get(localDate) ?? [];
    this.texts.set(localDate, texts);
    texts.push({ when, order, text, note });
    return true;
  }

  finish(): Reading {
    const { reading } = this;
    for (const [localDate, texts] of this.texts) {
      texts.sort((a, b) => (a.when === b.when ? a.order - b.order : a.when < b.when ? -1 : 1));
      const whole = [...new Set(texts.map(({ text }) => text))].join('\n\n');
      const text = cutToLimit(whole, FILE_LIMITS.text, `the reflection for ${localDate}`, texts[0]!.note);
      reading.entries.reflections.push({ localDate, text });
    }
    reading.entries.healthdays = [...this.health.values()];
    reading.moods = [...this.moods.values()].sort((a, b) => b.count - a.count);
    return reading;
  }

  /** Just after midnight, the calendar is a date ahead of the person's day. */
  private upToToday(date: LocalDate): LocalDate {
    const { today } = this.options;
    return today && date > today ? today : date;
  }
}
