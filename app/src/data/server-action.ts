import { useMutation } from '@tanstack/react-query';
import type { ApiError } from './api';

/**
 * Something that only the server can do, with its progress and its error. Offline it fails at once: it is never
 * queued to surprise anyone later.
 */
export function useServerAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const { mutate, isPending, isSuccess, error, reset } = useMutation<unknown, ApiError, Input>({
    mutationFn: action,
    networkMode: 'always',
    gcTime: 0,
  });
  return {
    run: (input: Input) => void (isPending || mutate(input)),
    busy: isPending,
    done: isSuccess,
    error,
    /** The message for one field, or with no argument the one that belongs to none. */
    errorAt: (field: string | null = null) => (error?.field === field ? error.message : null),
    reset,
  };
}
