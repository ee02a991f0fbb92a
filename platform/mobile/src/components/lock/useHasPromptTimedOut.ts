import {
  isPromptPendingAfterReturn,
  PROMPT_RESULT_TIMEOUT_MS,
} from '@withal/core/lock';
import { useEffect, useState } from 'react';
import { useLockStore } from '../../stores/lockStore';

/** True when the system has dropped the prompt without reporting a result. */
export const useHasPromptTimedOut = (): boolean => {
  const isPending = useLockStore(isPromptPendingAfterReturn);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isPending) return;
    const timeoutId = setTimeout(
      () => setHasTimedOut(true),
      PROMPT_RESULT_TIMEOUT_MS,
    );
    return () => {
      clearTimeout(timeoutId);
      setHasTimedOut(false);
    };
  }, [isPending]);

  return hasTimedOut;
};
