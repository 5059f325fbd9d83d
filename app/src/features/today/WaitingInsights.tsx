import { addDays, between, type LocalDate } from '@burnout/core/calendar';
import { awaitsAnswer, DAYS_ON_SHOW } from '@burnout/core/insights';
import { lazy, Suspense, type FunctionComponent } from 'react';
import { useJournal } from '../../data/journal';

// The rules stay out of the first download. If they cannot be fetched, Today does without the finding.
const TopFinding = lazy<FunctionComponent>(() =>
  import('./TopFinding').then(
    (module) => ({ default: module.TopFinding }),
    () => ({ default: () => null }),
  ),
);

export function WaitingInsights({ today }: { today: LocalDate }) {
  const recent = between(useJournal().days, addDays(today, -DAYS_ON_SHOW), addDays(today, 1));
  if (!recent.some(({ insight }) => insight && awaitsAnswer(insight, today))) return null;
  return (
    <Suspense>
      <TopFinding />
    </Suspense>
  );
}
