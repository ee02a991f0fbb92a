import { useBackListener } from '../../hooks';
import { isLockCoverVisible } from '../../stores/lockStore';

/**
 * Consumes Android Back while the app is locked. Render it directly after
 * NavigationContainer, so that its listener runs before the container's.
 */
export const LockedBackGuard = (): null => {
  useBackListener(isLockCoverVisible);
  return null;
};
