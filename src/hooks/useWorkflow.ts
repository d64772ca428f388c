import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { AppContext } from '@/workflows/AppContext';

import { useAppContext } from './useAppContext';

/** Returns a mutation that runs `workflow` with the app's context. A failure is logged and sets `isError`. */
export function useWorkflow<Result, Input = void>(
  workflow: (context: AppContext, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const context = useAppContext();
  return useMutation({ mutationFn: (input: Input) => workflow(context, input) });
}
