import { DAY_KIND_NAMES, type DayKind } from '@burnout/core/calendar';
import { Icon, Inline, space, Text } from '../../ui';
import { DAY_KIND_GLYPHS } from '../../ui/day-kind-glyphs';

/** What a calendar's icons stand for. A screen reader hears each day's kind instead. */
export function KindKey({ kinds }: { kinds: readonly DayKind[] }) {
  return (
    <Inline aria-hidden wrap style={{ columnGap: space.m, rowGap: space.xs }}>
      {kinds.map((kind) => (
        <Inline key={kind} gap="xs">
          <Icon glyph={DAY_KIND_GLYPHS[kind]} size={16} tone="soft" />
          <Text variant="small" tone="soft">
            {DAY_KIND_NAMES[kind]}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}
