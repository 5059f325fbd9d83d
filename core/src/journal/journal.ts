import type { LocalDate } from '../calendar';
import type { Entries } from './changes';
import {
  DEFAULT_SETTINGS,
  type CheckIn,
  type Goal,
  type HealthDay,
  type Insight,
  type Reflection,
  type Settings,
  type Tag,
} from './entries';

/** All that was entered on one date. Scores are not here: they are always derived. */
export interface Day {
  localDate: LocalDate;
  morning?: CheckIn;
  evening?: CheckIn;
  goal?: Goal;
  reflection?: Reflection;
  health?: HealthDay;
  insight?: Insight;
  /** The tags logged on this date. An id whose tag has been deleted means nothing. */
  tagIds: readonly string[];
}

/** A person's entries. It is never mutated, and a day that has not changed keeps its identity. */
export interface Journal {
  /** Only dates with an entry, oldest first. */
  days: readonly Day[];
  tags: readonly Tag[];
  settings: Settings;
}

export function hasCheckIn(day: Day): boolean {
  return day.morning !== undefined || day.evening !== undefined;
}

/** Arranges entries, given in any order, by date. */
export function journalOf(entries: Partial<Entries>): Journal {
  const days = new Map<LocalDate, Day & { tagIds: string[] }>();
  const dayOf = ({ localDate }: { localDate: LocalDate }) => {
    const day = days.get(localDate) ?? { localDate, tagIds: [] };
    days.set(localDate, day);
    return day;
  };
  for (const checkIn of entries.checkins ?? []) dayOf(checkIn)[checkIn.kind] = checkIn;
  for (const goal of entries.goals ?? []) dayOf(goal).goal = goal;
  for (const reflection of entries.reflections ?? []) dayOf(reflection).reflection = reflection;
  for (const health of entries.healthdays ?? []) dayOf(health).health = health;
  for (const insight of entries.insights ?? []) dayOf(insight).insight = insight;
  for (const log of entries.taglogs ?? []) dayOf(log).tagIds.push(log.tagId);
  return {
    days: [...days.keys()].sort().map((date) => days.get(date)!),
    tags: entries.tags ?? [],
    settings: entries.settings?.[0] ?? DEFAULT_SETTINGS,
  };
}
