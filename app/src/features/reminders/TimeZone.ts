import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { useDeviceValue } from '../../data/journal';
import { useForegroundCount } from '../../data/phone/foreground';
import { useSettingsStore } from '../../data/settings';

const ZONE = v.string();

/**
 * Keeps the account's `timezone` current. A device writes it only when its own zone has changed,
 * so two devices in different zones do not take turns to overwrite each other.
 */
export function TimeZone() {
  const settings = useSettingsStore();
  const reported = useDeviceValue('reported-zone', ZONE);
  const foregroundCount = useForegroundCount();

  const report = useEffectEvent(async () => {
    const timezone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    if (!timezone || timezone === reported.value) return;
    if ((await settings.pulled()).timezone !== timezone) await settings.change({ timezone });
    await reported.set(timezone);
  });
  useEffect(() => {
    // Nothing depends on the zone, so after a failure the next return to the app is soon enough.
    if (reported.loaded) report().catch(() => undefined);
  }, [reported.loaded, foregroundCount]);
  return null;
}
