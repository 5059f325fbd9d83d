import { whyNoExperiment } from '@burnout/core/experiments';
import { useNow } from './clock';
import { useHistory, useJournal } from './journal';

/** Whether to offer "Find out if it helps". */
export function useMayExperiment(): boolean {
  return !whyNoExperiment(useJournal(), useHistory(), useNow().localDate);
}
