import { useHealthLink } from '../../data/phone/health';
import { healthStore } from '../../platform/health';
import { Button, Stack, Text, toast } from '../../ui';
import { LinkButton } from './LinkButton';
import { HowItIsUsed } from './WhatIsRead';

export function HealthStep({ onDone }: { onDone: () => void }) {
  const linked = useHealthLink().value?.state === 'linked';
  const store = healthStore;
  if (!store) return null;
  const finish = (words: string) => () => {
    toast(words);
    onDone();
  };
  return (
    <>
      <Stack>
        <Text>{`${store.name} can add your sleep, steps, exercise and heart rate variability. Everything works without it.`}</Text>
        <HowItIsUsed />
      </Stack>
      {linked ? (
        <Button kind="main" label="Continue" onPress={onDone} />
      ) : (
        <Stack gap="s">
          <LinkButton
            store={store}
            onLinked={finish(`${store.name} is linked`)}
            onRefused={finish('Not linked. Your check-ins are all that the score needs.')}
          />
          <Button label="Skip" onPress={onDone} />
        </Stack>
      )}
    </>
  );
}
