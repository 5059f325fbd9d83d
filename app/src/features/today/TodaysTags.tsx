import { TAG_KINDS, type Day } from '@burnout/core/journal';
import { useJournal } from '../../data/journal';
import { Row, Section, TAG_GLYPHS } from '../../ui';

export function TodaysTags({ day }: { day: Day | undefined }) {
  const logged = useJournal().tags.filter((tag) => day?.tagIds.includes(tag.id));
  return (
    <Section title="Boosters and drainers today" rows>
      {TAG_KINDS.map((kind) => {
        const names = logged.filter((tag) => tag.kind === kind).map((tag) => tag.name);
        const detail = kind === 'booster' ? 'Boosters' : 'Drainers';
        return (
          names.length > 0 && (
            <Row key={kind} icon={TAG_GLYPHS[kind]} title={names.join(', ')} detail={detail} />
          )
        );
      })}
    </Section>
  );
}
