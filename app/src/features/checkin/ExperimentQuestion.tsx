import { onDate, type LocalDate } from '@burnout/core/calendar';
import { assignmentOn, experimentAskedOn } from '@burnout/core/experiments';
import { useJournal, useJournalStore } from '../../data/journal';
import { Chip, Inline, Section, Text, trySaving } from '../../ui';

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
      <Inline role="radiogroup" aria-label={`Did you do it: ${experiment.action}`}>
        {[true, false].map((done) => (
          <Chip
            key={String(done)}
            radio
            label={done ? 'Yes' : 'No'}
            checked={done === onDate(journal.days, localDate)?.experiment?.done}
            onPress={() => trySaving(store.save([{ table: 'experimentdays', put: { localDate, done } }]))}
          />
        ))}
      </Inline>
    </Section>
  );
}
