import { AccessibilityInfo } from 'react-native';
import { isLockCoverVisible } from '../stores/lockStore';

/** Passes message to the screen reader, unless the app is locked. */
export const announceMessage = (message: string): void => {
  if (!isLockCoverVisible())
    AccessibilityInfo.announceForAccessibility(message);
};
