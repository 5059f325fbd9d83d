import { addDays, between, longDate, type LocalDate } from '@burnout/core/calendar';
import { daysOfExperiment, dayWords } from '@burnout/core/experiments';
import { currentBand } from '@burnout/core/insights';
import type { Experiment } from '@burnout/core/journal';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState } from 'react';
import { useHistory, useJournal, useJournalStore } from '../../data/journal';
import { Button, Dialog, ExperimentStrip, Note, Row, Section, Stack, Text, trySaving } from '../../ui';

export function Running({ experiment, today }: { experiment: Experiment; today: LocalDate }) {
  const journal = useJournal();
  const store = useJournalStore();
  const high = currentBand(useHistory(), today) === 'high';
  const [stopping, setStopping] = useState(false);
  const days = daysOfExperiment(experiment, journal);
  const coming = between(days, addDays(today, 1), addDays(today, 7)).filter(
    ({ assignment }) => assignment === 'on',
  );
  const { headline, progress } = dayWords(experiment, journal, today);
  const stop = () =>
    trySaving(store.save([{ table: 'experiments', put: { ...experiment, stoppedOn: today } }]));
  return (
    <>
      {high && (
        <Note
          icon={HeartHandshake}
          text="Your score is high. Rest and support come first, and it is fine to stop."
        />
      )}
      <Stack gap="xs">
        <Text variant="heading">{headline}</Text>
        <ExperimentStrip days={days} today={today} />
        <Text variant="small" tone="soft">{`${progress}. Tall marks are “do it” days.`}</Text>
      </Stack>
      {coming.length > 0 && (
        <Section title="Your next “do it” days" rows>
          {coming.map(({ localDate }) => (
            <Row key={localDate} title={longDate(localDate, today)} />
          ))}
        </Section>
      )}
      <Text tone="soft">
        Check in as you always do. A missed day spoils nothing. The result waits until the end, because an
        early look would mislead.
      </Text>
      <Button kind="quiet" label="Stop the experiment" onPress={() => setStopping(true)} />
      {stopping && (
        <Dialog
          title="Stop here?"
          text="That is fine. There will be no verdict, and you can start again at any time."
          action={{ label: 'Stop', onPress: stop }}
          cancelLabel="Carry on"
          onCancel={() => setStopping(false)}
        />
      )}
    </>
  );
}
