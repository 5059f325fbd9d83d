import {
  daysAgo,
  isPlainDay,
  nearDayName,
  slotAt,
  startOf,
  wallClockAt,
  type LocalDate,
  type Schedule,
  type Slot,
} from '@burnout/core/calendar';
import { AppState } from 'react-native';
import { usePicked } from './context';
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
  return useFromJournal(({ rotas, daymarks, settings }) => ({ rotas, daymarks, settings }));
}

/** Today's date and the check-in that is due. It follows the clock and the person's schedule. */
export function useNow(): Slot {
  const schedule = useSchedule();
  return usePicked(watchClock, () => slotAt(wallClockAt(new Date()), schedule));
}

/** Today in the journal and on the calendar. The second changes at midnight, when `useNow` does not. */
function useTodays() {
  const schedule = useSchedule();
  return usePicked(watchClock, () => {
    const clock = wallClockAt(new Date());
    const today = slotAt(clock, schedule).localDate;
    return { today, calendarDate: clock.date, dayStart: startOf(schedule, today) };
  });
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
