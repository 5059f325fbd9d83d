import { CHECK_IN_NAMES, clockTimeOf, type WallClock } from '@burnout/core/calendar';
import type { ReminderSeries } from '@burnout/core/reminders';
import ical, { ICalAlarmType, ICalEventRepeatingFreq, ICalEventTransparency } from 'ical-generator';

const EVENT_MINUTES = 5;

/** The library writes a floating time from a date's UTC fields. */
const floating = ({ date, minutes }: WallClock) => new Date(`${date}T${clockTimeOf(minutes)}:00Z`);

/** Its times have no zone, so they follow a traveller. Its ids are steady, so a new file replaces an old one. */
export function calendarFile(series: ReminderSeries[], origin: string): string {
  const calendar = ical({ prodId: { company: 'Burnout Score Tracker', product: 'Reminders' } });
  const url = `${origin}/app/check-in`;
  for (const { kind, first, days, skipped, added } of series) {
    const event = (name: string, at: WallClock) =>
      calendar.createEvent({
        id: `${name}@${new URL(origin).hostname}`,
        summary: CHECK_IN_NAMES[kind],
        description: url,
        url,
        start: floating(at),
        end: new Date(floating(at).getTime() + EVENT_MINUTES * 60_000),
        floating: true,
        transparency: ICalEventTransparency.TRANSPARENT,
        alarms: [{ type: ICalAlarmType.display, trigger: 0, description: CHECK_IN_NAMES[kind] }],
      });
    event(kind, first).repeating({
      freq: ICalEventRepeatingFreq.DAILY,
      count: days,
      exclude: skipped.length > 0 ? skipped.map(floating) : undefined,
    });
    for (const at of added) event(`${kind}-${at.date}`, at);
  }
  return calendar.toString();
}
