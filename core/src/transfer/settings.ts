import { isEqual } from 'es-toolkit/predicate';
import { isClockTime, timeInWords } from '../calendar';
import { DEFAULT_SETTINGS, type Entries, type Settings } from '../journal';

/** These describe a device or its permissions, so no export brings them back. */
type DeviceSetting = 'timezone' | 'healthLinked' | 'onboarded';
type PortableSetting = Exclude<keyof Settings, DeviceSetting>;

/** Each setting's name, and the word for it when it has no value. */
const WORDS: Record<PortableSetting, [name: string, unset?: string]> = {
  dayStart: ['Day start'],
  morningReminder: ['Morning reminder'],
  eveningReminder: ['Evening reminder'],
  startAfterNight: ['Day start after a night'],
  bedReminderAfterNight: ['Reminder before bed after a night', 'as suggested'],
  wakeReminderAfterNight: ['Reminder on waking after a night', 'as suggested'],
  remindWhenAway: ['Reminders on leave and sick days'],
  country: ['Country', 'not set'],
};

export interface OfferedSetting {
  key: PortableSetting;
  value: Settings[PortableSetting];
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
  return (Object.keys(WORDS) as PortableSetting[]).flatMap((key) => {
    if (!exported || isEqual(exported[key], current[key])) return [];
    const [name, unset = 'off'] = WORDS[key];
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
