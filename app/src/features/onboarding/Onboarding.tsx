import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ComponentType } from 'react';
import { justSetUp } from '../../data/first-look';
import { useJournalStore } from '../../data/journal';
import { useSettingsStore } from '../../data/settings';
import { Button, Progress, Screen, trySaving, useAndroidBack } from '../../ui';

export interface OnboardingStep {
  title: string;
  /** Draws its own buttons, and calls `onDone` when it is finished or skipped. */
  Step: ComponentType<{ onDone: () => void }>;
}

export function Onboarding({ steps }: { steps: OnboardingStep[] }) {
  const navigation = useNavigation();
  const settings = useSettingsStore();
  const store = useJournalStore();
  const [position, setPosition] = useState(0);
  const index = Math.min(position, steps.length - 1);
  const { title, Step } = steps[index]!;

  const back = () => setPosition(index - 1);
  const next = () => {
    if (index < steps.length - 1) return setPosition(index + 1);
    justSetUp.add(store);
    void trySaving(settings.change({ onboarded: true }));
  };
  useAndroidBack(useIsFocused() && index > 0, back);

  const place = `Step ${index + 1} of ${steps.length}`;
  return (
    <Screen
      key={title}
      title={title}
      subtitle={place}
      onBack={index > 0 ? back : undefined}
      actions={<Button kind="quiet" label="Support" onPress={() => navigation.navigate('Support')} />}
    >
      <Progress label={place} share={(index + 1) / steps.length} />
      <Step onDone={next} />
    </Screen>
  );
}
