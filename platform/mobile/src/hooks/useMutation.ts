import type { CoreContext } from '@withal/core/services';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import { useCoreContext } from '../contexts/appContexts';
import { showToast } from '../lib/toasts';
import { invalidateQueries } from '../stores/revisionStore';

type MutationOptions = {
  /** Replaces showSaveFailure. */
  onError?: (error: unknown) => void;
};

export const showSaveFailure = (): void =>
  showToast({ message: t('common.saveFailed'), isError: true });

/**
 * Returns a function that runs the write and refreshes the queries, and
 * whether it is running. The function ignores a call while one is pending,
 * and reports a failure instead of rejecting.
 */
export const useMutation = <Arguments extends unknown[]>(
  mutation: (
    context: CoreContext,
    ...mutationArguments: Arguments
  ) => Promise<unknown>,
  { onError = showSaveFailure }: MutationOptions = {},
): [
  runMutation: (...mutationArguments: Arguments) => Promise<void>,
  isPending: boolean,
] => {
  const context = useCoreContext();
  const [isPending, setIsPending] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  const runMutation = async (
    ...mutationArguments: Arguments
  ): Promise<void> => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await mutation(context, ...mutationArguments);
      invalidateQueries();
    } catch (error) {
      onError(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return [runMutation, isPending];
};
