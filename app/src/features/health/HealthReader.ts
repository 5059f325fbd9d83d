import { between, type LocalDate } from '@burnout/core/calendar';
import {
  accountHealthLinked,
  checkedLink,
  datesToRead,
  healthChanges,
  healthRemovals,
  type HealthLink,
} from '@burnout/core/health';
import { useEffect, useEffectEvent } from 'react';
import { useNow } from '../../data/clock';
import { useJournal, useJournalStore } from '../../data/journal';
import { useForegroundCount } from '../../data/phone/foreground';
import { useHealthLink } from '../../data/phone/health';
import { useSettingsStore } from '../../data/settings';
import { useFirstPull } from '../../data/sync';
import { healthStore, type HealthStore } from '../../platform/health';
import { readStore } from './read-store';

/** Checks permission and reads the health store at launch, at each return to the app and on each new day. */
export function HealthReader() {
  const link = useHealthLink();
  const journal = useJournal();
  const store = useJournalStore();
  const today = useNow().localDate;
  const foregroundCount = useForegroundCount();
  const { pulledOnce } = useFirstPull();
  const state = link.value?.state;
  useAccountLink();

  const latestJournal = useEffectEvent(() => journal);
  const refresh = useEffectEvent(async (health: HealthStore, day: LocalDate, isNewest: () => boolean) => {
    const isWanted = () => isNewest() && link.current()?.state === state;
    const note = (part: Partial<HealthLink>) => {
      const value = link.current();
      return isWanted() && value ? link.set({ ...value, ...part }) : undefined;
    };
    try {
      // A store that is away, as during its own update, has revoked nothing.
      if ((await health.availability()) !== 'available') return await note({ failed: true });
      const allowed = await health.allowedKinds();
      const before = link.current();
      if (!before || !isWanted()) return;
      const checked = checkedLink(before, allowed);
      if (checked.state !== 'linked') {
        if (before.state === 'linked')
          await store.save(healthRemovals(between(latestJournal().days, day, day)));
        return await note(checked);
      }
      const toRead = datesToRead(day, checked.lastRead);
      const { readings, failed } = await readStore(health, checked.kinds, toRead.dates);
      if (!isWanted()) return;
      const { changes, seen } = healthChanges(readings, toRead, latestJournal(), checked.seen);
      await store.save(changes);
      await note({ ...checked, seen, failed, lastRead: failed ? checked.lastRead : day });
    } catch {
      await note({ failed: true });
    }
  });

  useEffect(() => {
    // Summaries are merged with those that the account already has, so the first pull comes first.
    if (!healthStore || !pulledOnce || !state || state === 'unlinked') return;
    let wanted = true;
    refresh(healthStore, today, () => wanted).catch(() => undefined);
    return () => {
      wanted = false;
    };
  }, [state, pulledOnce, today, foregroundCount]);
  return null;
}

/** Tells the account's `healthLinked` of this phone's link. A browser has none, and so never changes it. */
function useAccountLink() {
  const link = useHealthLink();
  const settings = useSettingsStore();
  const { healthLinked } = useJournal().settings;
  const isDue =
    accountHealthLinked(link.value, healthLinked) !== healthLinked || link.value?.announced === false;

  const announce = useEffectEvent(async (onAccount: boolean) => {
    const told = link.current();
    const wanted = accountHealthLinked(told, onAccount);
    if (wanted !== onAccount) await settings.change({ healthLinked: wanted });
    const now = link.current();
    if (now && now.state === told?.state) await link.set({ ...now, announced: true });
  });
  useEffect(() => {
    // After a failure it is still due, and the next launch tries again.
    if (isDue)
      settings
        .pulled()
        .then((pulled) => announce(pulled.healthLinked))
        .catch(() => undefined);
  }, [isDue, link.value?.state, link.value?.announced, settings]);
}
