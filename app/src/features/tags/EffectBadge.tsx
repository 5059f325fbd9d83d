import { signed } from '@burnout/core/journal';
import { EVIDENCE_NAMES, type TagEffect } from '@burnout/core/tags';
import { Badge, Inline, space, Text } from '../../ui';

/** The badge with its evidence, or "Probably chance" in its place. Nothing for a tag that does not matter. */
export function EffectBadge({ found: { effect, evidence, againstKind } }: { found: TagEffect }) {
  if (effect === null || !evidence) return null;
  return (
    <Inline wrap style={{ marginVertical: space.xs, rowGap: space.xs, maxWidth: '100%' }}>
      {evidence !== 'unlikely' && (
        <Badge
          text={`Matters ${signed(effect)}`}
          tone={effect > 0 ? 'harmful' : 'helpful'}
          strong={evidence === 'confirmed'}
        />
      )}
      <Text variant="small">
        {EVIDENCE_NAMES[evidence] + (againstKind && evidence !== 'unlikely' ? ', unexpected' : '')}
      </Text>
    </Inline>
  );
}
