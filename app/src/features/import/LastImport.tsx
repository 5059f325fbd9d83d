import { fullDate } from '@burnout/core/calendar';
import type { Receipt } from '@burnout/core/transfer';
import { useState } from 'react';
import { Button, Dialog, Row, Section } from '../../ui';
import { entryCount } from './figures';

export function LastImport({ receipt, onUndo }: { receipt: Receipt; onUndo: (receipt: Receipt) => void }) {
  const [asking, setAsking] = useState(false);
  return (
    <Section title="Last import" rows>
      <Row
        title={receipt.fileName}
        detail={
          receipt.unfinished
            ? 'Not finished. Choose the file again to add the rest.'
            : `${entryCount(receipt.count)}, added on ${fullDate(receipt.importedOn)}`
        }
        control={<Button label="Undo" spoken="Undo this import" onPress={() => setAsking(true)} />}
      />
      {asking && (
        <Dialog
          title="Undo this import?"
          text="This removes what it added and the insights made from that, on all your devices. What you have entered or edited yourself stays, and so does any booster or drainer that you have logged since."
          action={{ label: 'Undo import', onPress: () => onUndo(receipt) }}
          cancelLabel="Keep it"
          onCancel={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
