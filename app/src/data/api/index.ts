import { useUserData } from '../context';
import type { Api } from './client';

export { ApiError, hasCode } from './api-error';
export { answerOf, type Api } from './client';

/** The signed-in person's client: `answerOf(api.GET('/account'))`. */
export function useApi(): Api {
  return useUserData().api;
}
