import { TAG_KINDS, type Tag } from '@burnout/core/journal';
import { TAG_GLYPHS } from './glyphs';
import { Row } from './Row';

/** A day's logged tags: one row of boosters and one of drainers, where there are any. */
export function TagRows({ tags }: { tags: readonly Tag[] }) {
  return TAG_KINDS.map((kind) => {
    const names = tags.filter((tag) => tag.kind === kind).map(({ name }) => name);
    const detail = (kind === 'booster' ? 'Booster' : 'Drainer') + (names.length > 1 ? 's' : '');
    return (
      names.length > 0 && <Row key={kind} icon={TAG_GLYPHS[kind]} title={names.join(', ')} detail={detail} />
    );
  });
}
