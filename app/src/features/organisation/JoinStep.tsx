import { useState } from 'react';
import { useAccount } from '../../data/session';
import { Button, Stack, Text, useWide } from '../../ui';
import { CodeForm, Consent, type Offer } from './JoinForm';

export function JoinStep({ onDone }: { onDone: () => void }) {
  const org = useAccount().data?.org;
  const wide = useWide();
  const [offer, setOffer] = useState<Offer | null>(null);
  if (offer) return <Consent offer={offer} onJoined={onDone} onCancel={() => setOffer(null)} />;
  if (org) {
    return (
      <Stack gap="l">
        <Text>{`You are already in ${org.name}. Settings shows what your employer sees, and lets you leave.`}</Text>
        <Button kind="main" label="Continue" onPress={onDone} />
      </Stack>
    );
  }
  return (
    <Stack gap="l">
      <Text>Optional. Employers see team trends, never you.</Text>
      <Stack gap="s">
        <CodeForm brief onFound={setOffer} />
        <Button label="Skip" onPress={onDone} />
      </Stack>
      {wide && (
        <Text variant="small" tone="soft">
          To start one for your team, skip this and open Settings.
        </Text>
      )}
    </Stack>
  );
}
