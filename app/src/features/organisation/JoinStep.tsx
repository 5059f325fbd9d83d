import { useState } from 'react';
import { useAccount } from '../../data/session';
import { Button, Stack, Text } from '../../ui';
import { CodeForm, Consent, type Offer } from './JoinForm';

export function JoinStep({ onDone }: { onDone: () => void }) {
  const org = useAccount().data?.org;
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
      <Text>
        If your employer gave you a code, you can add your score to your team's trend. They see figures for
        groups only, and the app works just the same without it.
      </Text>
      <Stack gap="s">
        <CodeForm onFound={setOffer} />
        <Button label="Skip" onPress={onDone} />
      </Stack>
      <Text variant="small" tone="soft">
        Setting this up for your team? Skip this step, then open Settings and choose Organisation.
      </Text>
    </Stack>
  );
}
