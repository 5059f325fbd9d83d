import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { match } from 'ts-pattern';
import { useHistory } from '../../data/journal';
import { Button, Empty, Loading, Progress, Screen, Stack, Text, useAndroidBack } from '../../ui';
import { entryCount } from './figures';
import { LastImport } from './LastImport';
import { Preview } from './Preview';
import { Start } from './Start';
import { useImport } from './use-import';

export function Import() {
  const navigation = useNavigation();
  const { step, receipt, choose, read, confirm, undo, restart } = useImport();
  const hasScore = Boolean(useHistory().rated.at(-1)?.scoredDays);
  const lastImport = receipt && <LastImport receipt={receipt} onUndo={undo} />;
  useAndroidBack(useIsFocused() && (step.at === 'preview' || step.at === 'askingDates'), restart);

  return match(step)
    .with({ at: 'start' }, ({ problem }) => (
      <Start problem={problem} onChoose={choose}>
        {lastImport}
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
    .with({ at: 'saving' }, { at: 'undoing' }, ({ at, share }) => (
      <Screen title={at === 'saving' ? 'Importing' : 'Undoing'} subtitle="Keep the app open for a moment.">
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
          title={`${entryCount(added)} added`}
          text="Your score and trend now include them. They reach your other devices whenever this one is online."
        />
        {lastImport}
      </Screen>
    ))
    .exhaustive();
}
