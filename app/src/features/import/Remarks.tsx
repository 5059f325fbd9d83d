import { figure } from '@burnout/core/calendar';
import { sumUp, type Remark } from '@burnout/core/transfer';
import { useMemo } from 'react';
import { Folded, Section, Text } from '../../ui';

export function Remarks({
  title,
  advice,
  remarks,
}: {
  title: string;
  advice?: string;
  remarks: readonly Remark[];
}) {
  const lines = useMemo(() => sumUp(remarks), [remarks]);
  if (remarks.length === 0) return null;
  return (
    <Section title={title} aside={figure(remarks.length)}>
      {advice ? (
        <Text variant="small" tone="soft">
          {advice}
        </Text>
      ) : null}
      <Folded items={lines} first={5} name={title}>
        {(line, index) => (
          <Text key={index} variant="small">
            {`${line.replace(/^line/, 'Line').replace(/^entry/, 'Entry')}.`}
          </Text>
        )}
      </Folded>
    </Section>
  );
}
