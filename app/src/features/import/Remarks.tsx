import { figure } from '@burnout/core/calendar';
import { sumUp, type Remark } from '@burnout/core/transfer';
import { useMemo } from 'react';
import { Section, Text } from '../../ui';
import { Shortlist } from './Shortlist';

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
      <Shortlist items={lines} first={5} noun={title}>
        {(line, index) => (
          <Text key={index} variant="small">
            {`${line.replace(/^line/, 'Line').replace(/^entry/, 'Entry')}.`}
          </Text>
        )}
      </Shortlist>
    </Section>
  );
}
