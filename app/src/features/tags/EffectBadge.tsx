import { signed } from '@burnout/core/journal';
import { dayCountWords, EVIDENCE_NAMES, progressWords, type TagEffect } from '@burnout/core/tags';
import { Badge, Inline, space, Text } from '../../ui';

/** The badge with its evidence, or else why there is none. */
export function EffectBadge({ found }: { found: TagEffect }) {
  const { effect, evidence, againstKind, tag } = found;
  if (effect === null || !evidence || evidence === 'unlikely') {
    return (
      <Text variant="small" tone="soft">
        {progressWords(found) ?? (evidence ? EVIDENCE_NAMES[evidence] : 'No clear difference')}
      </Text>
    );
  }
  return (
    <Inline wrap style={{ marginTop: space.xs, rowGap: space.xs }}>
      <Badge
        text={`Matters ${signed(effect)}`}
        tone={effect > 0 ? 'harmful' : 'helpful'}
        strong={evidence === 'confirmed'}
      />
      <Text variant="small">{EVIDENCE_NAMES[evidence]}</Text>
      <Text variant="small" tone="soft">
        {`${dayCountWords(found)}${againstKind ? `. Unexpected for a ${tag.kind}.` : ''}`}
      </Text>
    </Inline>
  );
}
