import type { LocalDate } from '@burnout/core/calendar';
import {
  doneSentence,
  experimentsOf,
  rangeSentence,
  resultOf,
  verdictSentence,
  whyNoExperiment,
} from '@burnout/core/experiments';
import type { Experiment } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import { useHistory, useJournal, useJournalStore } from '../../data/journal';
import { useFirstPull } from '../../data/sync';
import { Button, Loading, Stack, Text, toast, trySaving } from '../../ui';
import { RangeBar } from './RangeBar';

export function Result({ experiment, today }: { experiment: Experiment; today: LocalDate }) {
  const navigation = useNavigation();
  const journal = useJournal();
  const history = useHistory();
  const store = useJournalStore();
  // An old experiment's days load last, and part of them would give another verdict.
  const { fetching } = useFirstPull();
  if (!journal.complete || fetching) return <Loading />;

  const result = resultOf(experiment, journal, history);
  const { verdict, estimate } = result;
  const notes = [
    rangeSentence(result),
    doneSentence(result),
    verdict === 'unclear' && 'That does not mean it does nothing.',
  ];
  const isLatest = experimentsOf(journal)[0] === experiment;
  const answer = async (answer: Experiment['answer'], said: string) => {
    if (await trySaving(store.save([{ table: 'experiments', put: { ...experiment, answer } }]))) toast(said);
  };
  const mayStart = !whyNoExperiment(journal, history, today);
  return (
    <>
      <Text variant="heading">{verdictSentence(result)}</Text>
      {estimate && <RangeBar {...estimate} />}
      <Text tone="soft">{notes.filter(Boolean).join(' ')}</Text>
      {(isLatest || mayStart) && (
        <Stack gap="s">
          {isLatest && verdict !== 'harmed' && experiment.answer !== 'kept' && (
            <Button
              kind={verdict === 'helped' ? 'main' : 'plain'}
              label="Keep the habit"
              onPress={() => answer('kept', 'Kept. It is on Today.')}
            />
          )}
          {mayStart && (
            <>
              <Button
                label="Repeat it"
                onPress={() => navigation.navigate('NewExperiment', { repeat: experiment.localDate })}
              />
              <Button label="Try another" onPress={() => navigation.navigate('NewExperiment')} />
            </>
          )}
          {isLatest && experiment.answer !== 'closed' && (
            <Button
              kind="quiet"
              label="Take it off Today"
              onPress={() => answer('closed', 'It stays under Insights.')}
            />
          )}
        </Stack>
      )}
    </>
  );
}
