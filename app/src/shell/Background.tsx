import { CountryHandover } from '../data/support-country';
import { useKeyStatus, useMerging } from '../data/keys';
import { InsightMaker } from '../features/insights/InsightMaker';
import { HealthReader } from '../features/health/HealthReader';
import { ReminderSchedule } from '../features/reminders/background';
import { TimeZone } from '../features/reminders/TimeZone';
import { PreloadedScreens } from './deferred';
import { WeeklyFigures } from './OrganisationWork';

/** Work that goes on while someone is signed in. Nothing here draws. */
export function Background() {
  useKeyStatus();
  useMerging();
  return (
    <>
      <InsightMaker />
      <ReminderSchedule />
      <HealthReader />
      <TimeZone />
      <WeeklyFigures />
      <CountryHandover />
      <PreloadedScreens />
    </>
  );
}
