import { describeRemark, type Remark } from '@burnout/core/transfer';
import { Section, Text } from '../../ui';
import { figure } from './figures';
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
  if (remarks.length === 0) return null;
  return (
    <Section title={title} aside={figure(remarks.length)}>
      {advice ? (
        <Text variant="small" tone="soft">
          {advice}
        </Text>
      ) : null}
      <Shortlist items={remarks} first={5} noun={title}>
        {(remark, index) => (
          <Text key={index} variant="small">
            {`${describeRemark(remark).replace(/^line/, 'Line')}.`}
          </Text>
        )}
      </Shortlist>
    </Section>
  );
}
