import { useEffect } from 'react';
import { appDatabase } from './databases';
import { useSettingsStore } from './settings';
import { useFirstPull } from './sync';

const KEY = 'support-country';

/** A country chosen while there were no settings to put it in: signed out, or before the first sync. */
export const waitingCountry = {
  read: async () => (await appDatabase().getMany([KEY]))[KEY] ?? null,
  keep: (country: string) => appDatabase().setMany({ [KEY]: country }),
  clear: () => appDatabase().removeMany([KEY]),
};

/** Moves a waiting country into the account's settings, once those have arrived. */
export function CountryHandover(): null {
  const settings = useSettingsStore();
  const { pulledOnce } = useFirstPull();
  useEffect(() => {
    const handOver = async () => {
      const country = await waitingCountry.read();
      if (!country) return;
      await settings.change({ country });
      await waitingCountry.clear();
    };
    // After a failure it is still waiting, still shown, and tried again at the next start.
    if (pulledOnce) handOver().catch(() => undefined);
  }, [pulledOnce, settings]);
  return null;
}
