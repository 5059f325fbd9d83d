import { lateStartOf, timeInWords, type ClockTime } from '@burnout/core/calendar';
import { useState } from 'react';
import { useSchedule } from '../../data/clock';
import { Section, TimeField } from '../../ui';

/** When the day after a night shift starts. */
export function AfterNights({ onChange }: { onChange: (time: ClockTime) => void }) {
  const { settings } = useSchedule();
  const [nearest, setNearest] = useState<ClockTime | null>(null);
  const choose = (time: ClockTime | null) => {
    if (!time) return;
    const allowed = lateStartOf({ ...settings, startAfterNight: time });
    setNearest(allowed === time ? null : allowed);
    if (allowed === time && time !== lateStartOf(settings)) onChange(time);
  };
  return (
    <Section title="After a night shift">
      <TimeField
        label="The next day starts at"
        hint="A little before you wake. Until then, you’re asked how the shift went."
        value={lateStartOf(settings)}
        error={
          nearest &&
          `Choose a time no ${nearest === settings.dayStart ? 'earlier' : 'later'} than ${timeInWords(nearest)}.`
        }
        onChange={choose}
      />
    </Section>
  );
}
