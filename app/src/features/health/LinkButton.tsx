import { newLink } from '@burnout/core/health';
import { useState } from 'react';
import { useHealthAvailability, useHealthLink } from '../../data/phone/health';
import type { HealthStore } from '../../platform/health';
import { Button, Note, toast } from '../../ui';

export function openStore(store: HealthStore): void {
  store
    .open()
    .catch(() => toast(`${store.name} couldn’t be opened. Open it from your phone’s apps or settings.`));
}

interface Props {
  store: HealthStore;
  onLinked?: () => void;
  /** Called if the person refuses access. If it is not given, a note above the button explains instead. */
  onRefused?: () => void;
}

/** Asks for access, and links this phone if any is given. */
export function LinkButton({ store, onLinked, onRefused }: Props) {
  const link = useHealthLink();
  const outdated = useHealthAvailability() === 'outdated';
  const [state, setState] = useState<'idle' | 'asking' | 'refused' | 'failed'>('idle');

  const ask = async () => {
    setState('asking');
    try {
      await store.requestAccess();
      const kinds = await store.allowedKinds();
      if (kinds.length > 0) await link.set(newLink('linked', kinds));
      setState(kinds.length > 0 ? 'idle' : 'refused');
      (kinds.length > 0 ? onLinked : onRefused)?.();
    } catch {
      setState('failed');
    }
  };

  if (outdated) {
    return (
      <>
        <Note text={`${store.name} needs to be installed or updated before it can be linked.`} />
        <Button kind="main" label={`Get ${store.name}`} onPress={() => openStore(store)} />
      </>
    );
  }
  return (
    <>
      {state === 'refused' && (
        <Note problem text={`Nothing was shared. Allow access ${store.accessPath}, then link again.`} />
      )}
      {state === 'failed' && (
        <Note problem text={`${store.name} didn’t answer. Nothing has changed. Try again in a moment.`} />
      )}
      <Button kind="main" label={`Link ${store.name}`} busy={state === 'asking'} onPress={ask} />
    </>
  );
}
