import { onDate, type LocalDate } from '@burnout/core/calendar';
import { assignmentOn, experimentAskedOn } from '@burnout/core/experiments';
import { useJournal, useJournalStore } from '../../data/journal';
import { Section, Segmented, Text, trySaving } from '../../ui';

const ANSWERS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Asked on "as usual" days too, since the result shows both. The answer is an entry of its own, saved at once. */
export function ExperimentQuestion({ localDate }: { localDate: LocalDate }) {
  const journal = useJournal();
  const store = useJournalStore();
  const experiment = experimentAskedOn(journal, localDate);
  if (!experiment) return null;
  const planned = assignmentOn(experiment, journal, localDate) === 'on';
  return (
    <Section title={planned ? 'Did you do it?' : 'Did you do it anyway?'} aside="Either answer is fine">
      <Text>{experiment.action}</Text>
      <Segmented
        label={`Did you do it: ${experiment.action}`}
        options={ANSWERS}
        value={onDate(journal.days, localDate)?.experiment?.done ?? null}
        onChange={(done) => trySaving(store.save([{ table: 'experimentdays', put: { localDate, done } }]))}
      />
    </Section>
  );
}
