import {
  daysAgo,
  isPlainDay,
  isSameSlot,
  nearDayName,
  slotAt,
  startOf,
  wallClockAt,
  type LocalDate,
  type Schedule,
  type Slot,
} from '@burnout/core/calendar';
import { useMemo, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useFromJournal } from './journal';

const TICK_MS = 15_000;

// Timers stand still while a phone sleeps, so the return to the foreground counts too.
function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, TICK_MS);
  const foreground = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The person's kinds of day and day starts. It keeps its identity while only other entries change. */
export function useSchedule(): Schedule {
  const rotas = useFromJournal((journal) => journal.rotas);
  const daymarks = useFromJournal((journal) => journal.daymarks);
  const settings = useFromJournal((journal) => journal.settings);
  return useMemo(() => ({ rotas, daymarks, settings }), [rotas, daymarks, settings]);
}

/** Today's date and the check-in that is due. It follows the clock and the person's schedule. */
export function useNow(): Slot {
  const schedule = useSchedule();
  const last = useRef<Slot>(null);
  return useSyncExternalStore(watchClock, () => {
    const now = slotAt(wallClockAt(new Date()), schedule);
    if (!last.current || !isSameSlot(last.current, now)) last.current = now;
    return last.current;
  });
}

/** Today in the journal and on the calendar. The second changes at midnight, when `useNow` does not. */
function useTodays() {
  const today = useNow().localDate;
  const dayStart = startOf(useSchedule(), today);
  const calendarDate = useSyncExternalStore(watchClock, () => wallClockAt(new Date()).date);
  return { today, calendarDate, dayStart };
}

/** Names the days around today. */
export function useNearDayName(): (date: LocalDate) => string {
  const { today, calendarDate, dayStart } = useTodays();
  return (date) => nearDayName(date, today, calendarDate, dayStart);
}

/** Says how long ago a day was. */
export function useDaysAgo(): (date: LocalDate) => string {
  const { today, calendarDate, dayStart } = useTodays();
  return (date) => daysAgo(date, today, isPlainDay(today, calendarDate, dayStart));
}
