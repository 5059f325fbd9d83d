import { wallClockAt } from '@burnout/core/calendar';
import type { Journal } from '@burnout/core/journal';
import { reminderSeries } from '@burnout/core/reminders';
import { webPush } from '../../platform/web-push';
import { toast } from '../../ui';

/** Downloads the journal's reminders as a calendar file. Resolves to whether it did. */
export async function addToCalendar(journal: Journal): Promise<boolean> {
  try {
    await webPush?.saveCalendar(reminderSeries(journal, wallClockAt(new Date())));
    toast('Open the file to add it to your calendar');
    return true;
  } catch {
    toast('The calendar file couldn’t be made. Try again with a connection.');
    return false;
  }
}
