import { readBackupBytes, type ReadBackupResult } from '@withal/core/backup';
import {
  adoptCloudBackup,
  downloadCloudBackup,
  hasDifferentCredentials,
  type CloudAccess,
  type CloudDownload,
} from '@withal/core/cloud';
import type { CoreContext, TransferOptions } from '@withal/core/services';
import { t } from 'i18next';
import { showDialog } from '../../lib/dialogs';
import { useImportPreview, type ImportSource } from '../backup';

type CredentialChoice = 'adopt' | 'keepCurrent';

const chooseCredentials = (): Promise<CredentialChoice | null> =>
  showDialog<CredentialChoice>({
    title: t('cloud.restore.switchTitle'),
    message: t('cloud.restore.switchMessage'),
    actions: [
      { value: 'adopt', label: t('cloud.restore.switch') },
      {
        value: 'keepCurrent',
        label: t('cloud.restore.keep'),
        variant: 'outline',
      },
    ],
  });

const createImportSource = (
  download: CloudDownload,
  choice: CredentialChoice,
): ImportSource => {
  let readResult: ReadBackupResult | undefined;
  return {
    readBackup: async (options) => {
      readResult = await readBackupBytes(download.plaintext, options);
      return readResult;
    },
    onImported: async (context) => {
      if (choice === 'adopt' && readResult?.status === 'valid')
        await adoptCloudBackup(context, download, readResult.backup);
    },
  };
};

/** Returns a function that downloads a cloud copy and opens Import preview. */
export const useCloudRestore = (): ((
  context: CoreContext,
  access: CloudAccess,
  options: TransferOptions,
) => Promise<void>) => {
  const openImportPreview = useImportPreview();
  return async (context, access, options) => {
    const download = await downloadCloudBackup(context, access, options);
    const needsChoice = await hasDifferentCredentials(context, access);
    const choice = needsChoice ? await chooseCredentials() : 'adopt';
    if (choice) openImportPreview(createImportSource(download, choice));
  };
};
