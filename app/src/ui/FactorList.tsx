import { figure, onDate } from '@burnout/core/calendar';
import { hoursAndMinutes, signed, type HealthDay } from '@burnout/core/journal';
import {
  explainedFactors,
  FACTOR_NAMES,
  factorWords,
  type ExplainedFactor,
  type History,
  type RatedDay,
} from '@burnout/core/scoring';
import { Row } from './Row';

export { hoursAndMinutes };

function basisOf(factor: ExplainedFactor, health: HealthDay | undefined): string {
  const { key, answer, first } = factor;
  if (answer) {
    return `${answer.rating} of 5, ${answer.word}: ${first ? 'nothing to compare with yet' : factorWords(factor).direction}`;
  }
  if (key === 'shortSleep') return `${hoursAndMinutes(health?.sleepMinutes ?? 0)} asleep`;
  if (key === 'lowHrv') return `${Math.round(health?.hrvMs ?? 0)} ms, well below your usual`;
  if (key === 'exercise') return hoursAndMinutes(health?.exerciseMinutes ?? 0);
  return `${figure(health?.steps ?? 0)} steps, shown but never scored`;
}

/** A day's factors as ruled rows, each with what it was read from. */
export function FactorList({ history, rated }: { history: History; rated: RatedDay }) {
  const health = onDate(history.days, rated.localDate)?.health;
  return explainedFactors(history, rated).map((factor) => (
    <Row
      key={factor.key}
      title={FACTOR_NAMES[factor.key]}
      detail={basisOf(factor, health)}
      value={factor.first ? undefined : signed(factor.points)}
    />
  ));
}
