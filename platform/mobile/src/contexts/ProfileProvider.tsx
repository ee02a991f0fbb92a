import { findProfile } from '@withal/core/profile';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useDatabaseQuery } from '../hooks';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { invalidateQueries } from '../stores/revisionStore';
import { ProfileContext, useServices } from './appContexts';

export const ProfileProvider = ({ children }: PropsWithChildren): ReactNode => {
  const { flagStore } = useServices();
  const { data: profile, hasError } = useDatabaseQuery(findProfile);
  const isSetupComplete = profile?.setupComplete ?? false;

  useEffect(() => {
    if (!isSetupComplete) return;
    // The flag only mirrors the database, so a failed write loses nothing.
    flagStore.setFlag('setupComplete', 'true').catch(() => undefined);
  }, [flagStore, isSetupComplete]);

  if (profile !== undefined)
    return <ProfileContext value={profile}>{children}</ProfileContext>;
  return (
    hasError && (
      <RecoveryScreen reason="unreadableDatabase" onRetry={invalidateQueries} />
    )
  );
};
