import * as v from 'valibot';
import { deviceLock } from '../../platform/app-lock';
import { useDeviceValue } from '../journal';
import { systemAnswer } from './foreground';

const IS_ON = v.boolean();

export function useAppLock() {
  return useDeviceValue('app-lock', IS_ON);
}

export const useHasScreenLock = systemAnswer(async () => deviceLock?.isAvailable() ?? false, false).useAnswer;
