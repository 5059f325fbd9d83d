import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { ApiError } from './api';

/**
 * Something that only the server can do, with its progress and its error. Offline it fails at once: it is never
 * queued to surprise anyone later.
 */
export function useServerAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  // Not `isPending`, which turns true only at the next render: a second press can come before that.
  const running = useRef(false);
  const { mutate, isPending, isSuccess, error, reset } = useMutation<unknown, ApiError, Input>({
    mutationFn: action,
    networkMode: 'always',
    gcTime: 0,
    onSettled: () => void (running.current = false),
  });
  return {
    run(input: Input) {
      if (running.current) return;
      running.current = true;
      mutate(input);
    },
    busy: isPending,
    done: isSuccess,
    error,
    /** The message for one field, or with no argument the one that belongs to none. */
    errorAt: (field: string | null = null) => (error?.field === field ? error.message : null),
    reset,
  };
}
