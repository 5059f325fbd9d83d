import { entryCount } from '@burnout/core/journal';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { match } from 'ts-pattern';
import { useHistory } from '../../data/journal';
import { Button, Empty, Loading, Progress, Screen, Stack, Text, useAndroidBack } from '../../ui';
import { PastImports } from './PastImports';
import { Preview } from './Preview';
import { Start } from './Start';
import { useImport } from './use-import';

export function Import() {
  const navigation = useNavigation();
  const { step, choose, read, confirm, undo, restart } = useImport();
  const hasScore = Boolean(useHistory().rated.at(-1)?.scoredDays);
  const pastImports = <PastImports onUndo={undo} />;
  useAndroidBack(useIsFocused() && (step.at === 'preview' || step.at === 'askingDates'), restart);

  return match(step)
    .with({ at: 'start' }, ({ problem }) => (
      <Start problem={problem} onChoose={choose}>
        {pastImports}
      </Start>
    ))
    .with({ at: 'reading' }, () => (
      <Screen title="Import">
        <Loading text="Reading your file…" />
      </Screen>
    ))
    .with({ at: 'askingDates' }, ({ file, doubt }) => (
      <Screen title="Which comes first?" subtitle={file.name} onBack={restart}>
        <Text>{doubt}</Text>
        <Stack>
          <Button label="The day, as in 31/12" onPress={() => read(file, 'day-first')} />
          <Button label="The month, as in 12/31" onPress={() => read(file, 'month-first')} />
        </Stack>
      </Screen>
    ))
    .with({ at: 'preview' }, ({ file }) => (
      <Preview file={file} onConfirm={confirm} onChoose={choose} onCancel={restart} />
    ))
    .with({ at: 'undoing' }, () => (
      <Screen title="Undoing">
        <Loading text="Keep the app open for a moment." />
      </Screen>
    ))
    .with({ at: 'saving' }, ({ share }) => (
      <Screen title="Importing" subtitle="Keep the app open for a moment.">
        <Progress label="Progress" share={share} />
      </Screen>
    ))
    .with({ at: 'done' }, ({ added }) => (
      <Screen
        title="Imported"
        footer={
          <Button
            kind="main"
            label={hasScore ? 'See your score' : 'Go to Today'}
            onPress={() => navigation.dispatch(StackActions.popTo('Today'))}
          />
        }
      >
        <Empty
          icon={Check}
          title={added > 0 ? `${entryCount(added)} added` : 'Nothing else to add'}
          text={
            added > 0
              ? 'Your score and trend now include them. They reach your other devices whenever this one is online.'
              : 'Any settings that you ticked are back.'
          }
        />
        {pastImports}
      </Screen>
    ))
    .exhaustive();
}
