import { CONTRIBUTORS_FOR_A_MEDIAN, CONTRIBUTORS_FOR_SHARES } from '@burnout/core/teams';
import { Row, Section } from '..';

export function Thresholds() {
  return (
    <Section title="What is withheld, and why" rows>
      <Row
        title={`A median needs ${CONTRIBUTORS_FOR_A_MEDIAN} contributors`}
        detail="With fewer, it would be too close to one person's score. Such a week is a gap in the chart."
      />
      <Row
        title={`A week in progress updates ${CONTRIBUTORS_FOR_A_MEDIAN} people at a time`}
        detail="Otherwise, comparing two views would show the score of whoever came in between. A week closes on the next Monday at 16:00 UTC and then never changes."
      />
      <Row
        title={`Band shares need ${CONTRIBUTORS_FOR_SHARES} contributors and a closed week`}
        detail="They are also left out when one band holds everyone, or all but one."
      />
    </Section>
  );
}
