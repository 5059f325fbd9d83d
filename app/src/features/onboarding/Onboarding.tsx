import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { justSetUp } from '../../data/first-look';
import { useJournalStore } from '../../data/journal';
import { useSettingsStore } from '../../data/settings';
import { Button, Inline, Progress, Screen, Text, trySaving, useAndroidBack } from '../../ui';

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

      onBack={index > 0 ? back : undefined}
      masthead={
        <View>
          <Inline spread wrap>
            <Text tone="soft">{place}</Text>
            <Button kind="quiet" label="Support" onPress={() => navigation.navigate('Support')} />
          </Inline>
          <Progress label={place} share={(index + 1) / steps.length} />
        </View>
      }
    >
      <Step onDone={next} />
    </Screen>
  );
}
