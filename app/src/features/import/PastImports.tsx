import { entryCount } from '@burnout/core/journal';
import { fullDate } from '@burnout/core/calendar';
import { undoableImports, type UndoableImport } from '@burnout/core/transfer';
import { useMemo, useState } from 'react';
import { useJournal, useJournalStore } from '../../data/journal';
import { Button, Dialog, Folded, Row, Section } from '../../ui';

function detailOf({ count, unfinished, listed }: UndoableImport): string {
  if (!listed) return entryCount(count);
  if (unfinished) return 'Not finished. Choose the file again to add the rest.';
  return `${count > 0 ? entryCount(count) : 'Settings'}, added on ${fullDate(listed.importedOn)}`;
}

export function PastImports({ onUndo }: { onUndo: (id: string) => void }) {
  const journal = useJournal();
  const { importedCounts } = useJournalStore();
  const imports = useMemo(() => undoableImports(journal, importedCounts()), [journal, importedCounts]);
  const [asking, setAsking] = useState<UndoableImport | null>(null);
  if (imports.length === 0) return null;
  return (
    <Section title="Your imports" rows>
      <Folded items={imports} first={3} name="imports">
        {(past) => (
          <Row
            key={past.id}
            title={past.title}
            detail={detailOf(past)}
            control={
              <Button
                label="Undo"
                spoken={`Undo ${past.title}: ${detailOf(past)}`}
                onPress={() => setAsking(past)}
              />
            }
          />
        )}
      </Folded>
      {asking && (
        <Dialog
          title="Undo this import?"
          text={`This removes what it added${asking.count > 0 ? ` (${entryCount(asking.count)})` : ''}, on all your devices. What you have entered, edited or logged yourself stays.`}
          action={{ label: 'Undo import', onPress: () => onUndo(asking.id) }}
          cancelLabel="Keep it"
          onCancel={() => setAsking(null)}
        />
      )}
    </Section>
  );
}
