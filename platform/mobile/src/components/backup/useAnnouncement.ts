import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Screen readers do not report content that changes without a navigation. */
export const useAnnouncement = (message: string): void => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};
