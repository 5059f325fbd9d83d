import { between } from '@burnout/core/calendar';
import { hasHealth, healthRemovals, newLink } from '@burnout/core/health';
import { counted } from '@burnout/core/journal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { match } from 'ts-pattern';
import { useNow } from '../../data/clock';
import { useJournal, useJournalStore } from '../../data/journal';
import { useHealthAvailability, useHealthLink, useHealthStatus } from '../../data/phone/health';
import { healthStore, type HealthStore } from '../../platform/health';
import { Button, Dialog, Note, Screen, Section, Stack, Text, toast, trySaving } from '../../ui';
import { LinkButton, openStore } from './LinkButton';
import { WhatIsRead } from './WhatIsRead';

export function Health() {
  const link = useHealthLink().value;
  const available = useHealthAvailability() !== 'absent';
  return (
    <Screen title="Health link" subtitle={useHealthStatus() ?? undefined}>
      {!healthStore && (
        <Note
          icon={Smartphone}
          text="A browser has no health store. Link Health Connect or Apple Health in the phone app, and its summaries appear here too."
        />
      )}
      <WhatIsRead allowed={link?.state === 'linked' ? link.kinds : undefined} />
      {healthStore && available && <ThisPhone store={healthStore} />}
      <StoredData />
    </Screen>
  );
}

function ThisPhone({ store }: { store: HealthStore }) {
  const link = useHealthLink();
  const journal = useJournalStore();
  const { days, settings } = useJournal();
  const today = useNow().localDate;
  const outdated = useHealthAvailability() === 'outdated';
  const state = link.value?.state;

  const unlink = async () => {
    await link.set(newLink('unlinked'));
    await journal.save(healthRemovals(between(days, today, today)));
  };
  return (
    <Stack gap="s">
      {match({ state, failed: link.value?.failed, onAccount: settings.healthLinked })
        .with({ state: 'revoked' }, () => (
          <Note
            text={`${store.name} has stopped sharing, so your score now uses check-ins only. Past days stay as they were.`}
          />
        ))
        .with({ state: undefined, onAccount: true }, () => (
          <Note text="Your account was linked on another phone, or before you signed in here. This phone reads nothing until you link it." />
        ))
        .with({ state: 'linked', failed: true }, () => (
          <Note
            problem
            text={`The last read from ${store.name} didn’t finish. It is tried again each time you open the app.`}
          />
        ))
        .otherwise(() => null)}
      {state !== 'linked' && <LinkButton store={store} />}
      {!outdated && <Button label={`Open ${store.name}`} onPress={() => openStore(store)} />}
      {state === 'linked' && <Button label="Unlink this phone" onPress={() => trySaving(unlink())} />}
    </Stack>
  );
}

function StoredData() {
  const link = useHealthLink();
  const store = useJournalStore();
  const count = useJournal().days.filter(hasHealth).length;
  const [asking, setAsking] = useState(false);
  if (count === 0) return null;

  const remove = async () => {
    // Unlinking comes first, or the next read would bring the last few days back.
    if (link.value) await link.set(newLink('unlinked'));
    await store.save(healthRemovals((await store.whenComplete()).days));
  };
  const confirm = async () => {
    setAsking(false);
    if (await trySaving(remove())) toast('Your health data has been removed');
  };
  return (
    <Section title="Saved in your account">
      <Text>{`Health summaries for ${counted(count, 'day', 'days')}.`}</Text>
      <Button kind="final" label="Remove my health data" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title="Remove your health data?"
          text={`Every summary leaves your account and its devices, and past scores are worked out again from check-ins alone. ${
            healthStore ? 'This phone is unlinked. Any other' : 'A'
          } phone that is still linked will go on adding recent days.`}
          action={{ label: 'Remove', kind: 'final', onPress: confirm }}
          onCancel={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
