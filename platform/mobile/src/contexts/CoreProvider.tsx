import { DatabaseVersionError } from '@withal/core/database';
import { deleteUnusedFiles, openCoreContext } from '@withal/core/launch';
import type { CoreContext } from '@withal/core/services';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  RecoveryScreen,
  type RecoveryReason,
} from '../screens/recovery/RecoveryScreen';
import { resetAppStores } from '../stores/createAppStore';
import { LaunchContext, useServices } from './appContexts';

/** Opens the database, and shows the recovery screen when that fails. */
export const CoreProvider = ({ children }: PropsWithChildren): ReactNode => {
  const services = useServices();
  const [context, setContext] = useState<CoreContext | null>(null);
  const [failure, setFailure] = useState<RecoveryReason | null>(null);
  const isOpening = context === null && failure === null;

  useEffect(() => {
    if (!isOpening) return;
    resetAppStores();
    openCoreContext(services).then(setContext, (error: unknown) =>
      setFailure(
        error instanceof DatabaseVersionError
          ? 'newerDatabase'
          : 'unreadableDatabase',
      ),
    );
  }, [isOpening, services]);

  useEffect(() => {
    if (context) void deleteUnusedFiles(context);
  }, [context]);

  const restartApp = useCallback(() => {
    setContext(null);
    setFailure(null);
  }, []);
  const launch = useMemo(
    () => context && { context, restartApp },
    [context, restartApp],
  );

  if (failure) return <RecoveryScreen reason={failure} onRetry={restartApp} />;
  return launch && <LaunchContext value={launch}>{children}</LaunchContext>;
};
