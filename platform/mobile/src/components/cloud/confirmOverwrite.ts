import type { OverwriteWarning } from '@withal/core/cloud';
import { t } from 'i18next';
import { confirmAction } from '../../lib/dialogs';

const describeWarning = (
  warning: OverwriteWarning,
): { title: string; cause: string } =>
  warning.reason === 'conflict'
    ? {
        title: t('cloud.errors.conflict.title'),
        cause: t('cloud.errors.conflict.message'),
      }
    : {
        title: t('cloud.save.fewerRecordsTitle'),
        cause: t('cloud.save.fewerRecords', {
          count: warning.savedRecordCount,
          recordCount: warning.recordCount,
        }),
      };

export const confirmOverwrite = (
  warning: OverwriteWarning,
): Promise<boolean> => {
  const { title, cause } = describeWarning(warning);
  return confirmAction({
    title,
    message: t('cloud.save.overwriteMessage', { cause }),
    confirmLabel: t('cloud.save.replace'),
    isDestructive: true,
  });
};
