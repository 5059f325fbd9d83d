import { isEqual } from 'es-toolkit/predicate';
import { isClockTime, timeInWords } from '../calendar';
import { DEFAULT_SETTINGS, type Entries, type Settings } from '../journal';

/** The settings that an export can bring back. The others describe a device or its permissions. */
const PORTABLE = {
  dayStart: { name: 'Day start', unset: '' },
  morningReminder: { name: 'Morning reminder', unset: 'off' },
  eveningReminder: { name: 'Evening reminder', unset: 'off' },
  startAfterNight: { name: 'Day start after a night', unset: '' },
  bedReminderAfterNight: { name: 'Reminder before bed after a night', unset: 'as suggested' },
  wakeReminderAfterNight: { name: 'Reminder on waking after a night', unset: 'as suggested' },
  remindWhenAway: { name: 'Reminders on leave and sick days', unset: '' },
  country: { name: 'Country', unset: 'not set' },
} satisfies { [Key in keyof Settings]?: object };

export interface OfferedSetting {
  key: keyof typeof PORTABLE;
  value: Settings[keyof typeof PORTABLE];
  title: string;
  detail: string;
  /** At first, true only where the person has not chosen a value of their own. */
  taken: boolean;
}

const inWords = (value: OfferedSetting['value']) =>
  typeof value === 'boolean'
    ? value
      ? 'on'
      : 'off'
    : value && isClockTime(value)
      ? timeInWords(value)
      : value;

/** Each setting in which an export differs from the journal. */
export function offeredSettings(incoming: Entries, existing: Entries): OfferedSetting[] {
  const [exported] = incoming.settings;
  const current = existing.settings[0] ?? DEFAULT_SETTINGS;
  return (Object.keys(PORTABLE) as OfferedSetting['key'][]).flatMap((key) => {
    if (!exported || isEqual(exported[key], current[key])) return [];
    const { name, unset } = PORTABLE[key];
    return {
      key,
      value: exported[key],
      title: `${name}: ${inWords(exported[key]) ?? unset}`,
      detail: `Now ${inWords(current[key]) ?? unset}`,
      taken: isEqual(current[key], DEFAULT_SETTINGS[key]),
    };
  });
}

export function takenSettings(offered: readonly OfferedSetting[]): Partial<Settings> {
  return Object.fromEntries(offered.filter(({ taken }) => taken).map(({ key, value }) => [key, value]));
}
