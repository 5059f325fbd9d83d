import { hasCheckIn } from '@burnout/core/journal';
import { useState } from 'react';
import { useFromJournal } from '../../data/journal';
import { useMerging } from '../../data/keys';
import { useFirstPull } from '../../data/sync';

/** Whether an account is new is known only from the server, since it may have been set up on another device. */
export function useOnboardingStage(): 'unknown' | 'due' | 'past' {
  const begun = useFromJournal(({ settings, days }) => settings.onboarded || days.some(hasCheckIn));
  const { pulledOnce, fetching } = useFirstPull();
  const merging = useMerging();
  // Remembered, so that a connection which comes and goes does not close an open form each time.
  const [cutOff, setCutOff] = useState(false);
  if (!cutOff && ((!pulledOnce && !fetching) || merging === 'waiting')) setCutOff(true);
  if (begun) return 'past';
  if (pulledOnce && merging === 'none') return 'due';
  // With no connection, checking in matters more than setting up.
  return cutOff ? 'past' : 'unknown';
}
