import { spanInWords } from '@burnout/core/calendar';
import { experimentRemovals, lastDayOf, statusOf } from '@burnout/core/experiments';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useNow } from '../../data/clock';
import { useJournal, useJournalStore } from '../../data/journal';
import { Button, Dialog, Empty, Screen, Stack, Text, trySaving } from '../../ui';
import { Result } from './Result';
import { Running } from './Running';

export function Experiment({ route }: StaticScreenProps<{ localDate: string }>) {
  const navigation = useNavigation();
  const journal = useJournal();
  const store = useJournalStore();
  const today = useNow().localDate;
  const [deleting, setDeleting] = useState(false);
  const experiment = journal.experiments.find(({ localDate }) => localDate === route.params.localDate);
  if (!experiment) {
    return (
      <Screen title="Not found">
        <Empty
          icon={FlaskConical}
          title="This experiment is no longer here"
          text="It may have been deleted on another device."
        >
          <Button label="See Insights" onPress={() => navigation.navigate('Insights')} />
        </Empty>
      </Screen>
    );
  }

  const status = statusOf(experiment, journal, today);
  const dates = spanInWords(experiment.localDate, lastDayOf(experiment), today);
  const remove = () =>
    trySaving(store.save(experimentRemovals(experiment, journal), { onSaved: () => navigation.goBack() }));
  return (
    <Screen
      title={experiment.action}
      subtitle={status === 'stopped' ? 'An experiment that was stopped' : `An experiment, ${dates}`}
    >
      {status === 'running' && <Running experiment={experiment} today={today} />}
      {status === 'finished' && <Result experiment={experiment} today={today} />}
      {status === 'stopped' && (
        <Stack>
          <Text variant="heading">Stopping is fine.</Text>
          <Text tone="soft">
            There is no verdict, because part of a run can mislead. It is there to try again whenever it
            suits.
          </Text>
          <Button
            label="Try it again"
            onPress={() => navigation.navigate('NewExperiment', { repeat: experiment.localDate })}
          />
        </Stack>
      )}
      {status !== 'running' && (
        <Button kind="quiet" icon={Trash} label="Delete" onPress={() => setDeleting(true)} />
      )}
      {deleting && (
        <Dialog
          title="Delete this experiment?"
          text="It goes from all your devices, with your yes and no answers. Your check-ins stay."
          action={{ kind: 'final', label: 'Delete for good', busy: !journal.complete, onPress: remove }}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
