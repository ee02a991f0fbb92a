import { t } from 'i18next';
import { confirmAction } from '../../lib/dialogs';

export const confirmReplace = (
  orphanedDraftCount: number,
): Promise<boolean> => {
  const paragraphs = [t('backup.preview.confirmMessage')];
  if (orphanedDraftCount > 0)
    paragraphs.push(
      t('backup.preview.orphanedDrafts', { count: orphanedDraftCount }),
    );
  return confirmAction({
    title: t('backup.preview.confirmTitle'),
    message: paragraphs.join('\n\n'),
    confirmLabel: t('backup.modes.replace'),
    isDestructive: true,
  });
};
