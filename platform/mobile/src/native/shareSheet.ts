import Share from 'react-native-share';
import type { ShareSheet } from '../services';
import { convertPathToUri } from './paths';

export const createShareSheet = (): ShareSheet => ({
  shareFiles: async (files) => {
    const urls = files.map((file) => convertPathToUri(file.path));
    // On Android, urls sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    const attachments = urls.length === 1 ? { url: urls[0] } : { urls };
    // The result is ignored: Android reports many completed shares as cancelled.
    await Share.open({
      ...attachments,
      type: 'application/json',
      failOnCancel: false,
    });
  },
});
