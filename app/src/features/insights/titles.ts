import { kindOf, PATTERN_TITLES } from '@burnout/core/insights';
import type { Insight } from '@burnout/core/journal';

export function titleOf(insight: Insight): string {
  const kind = kindOf(insight);
  return kind ? PATTERN_TITLES[kind] : 'A pattern in your days';
}
