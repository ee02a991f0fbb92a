import { useEffect } from 'react';
import { announceMessage } from '../lib/announceMessage';

/** Screen readers do not report content that changes without a navigation. */
export const useAnnouncement = (message: string): void => {
  useEffect(() => {
    announceMessage(message);
  }, [message]);
};
