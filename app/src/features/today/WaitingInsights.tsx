import { addDays, between, type LocalDate } from '@burnout/core/calendar';
import { awaitsAnswer, DAYS_ON_SHOW } from '@burnout/core/insights';
import { useJournal } from '../../data/journal';
import { laterPart } from '../../ui';

const TopFinding = laterPart(async () => (await import('./TopFinding')).TopFinding);

export function WaitingInsights({ today }: { today: LocalDate }) {
  const recent = between(useJournal().days, addDays(today, -DAYS_ON_SHOW), addDays(today, 1));
  return recent.some(({ insight }) => insight && awaitsAnswer(insight, today)) && <TopFinding />;
}
