import {
  exportBackup,
  updateLastExportAt,
  type ExportResult,
} from '@withal/core/backup';
import type { CoreContext, FileEntry } from '@withal/core/services';
import { t } from 'i18next';
import { useState } from 'react';
import { useMutation, useServices } from '../../hooks';
import { confirmAction } from '../../lib/dialogs';
import type { AppServices } from '../../services';

export type ExportDestination = 'shareSheet' | 'saveDialog';

/** shareSheetClosed does not imply that a receiver has the files. */
export type DeliveryStatus =
  'unsaved' | 'saved' | 'shareSheetClosed' | 'failed';

type ExportState =
  | { status: 'idle' }
  | { status: 'exporting'; fraction: number }
  | { status: 'failed'; destination: ExportDestination }
  | { status: 'exported'; result: ExportResult; delivery: DeliveryStatus };

const confirmVolumes = (fileCount: number): Promise<boolean> =>
  confirmAction({
    title: t('backup.export.volumesTitle', { fileCount }),
    message: t('backup.export.volumesMessage'),
    confirmLabel: t('backup.export.volumesConfirm'),
  });

/** Resolves null when the user cancels. */
const deliverFiles = async (
  { documentPicker, shareSheet }: AppServices,
  files: FileEntry[],
  destination: ExportDestination,
): Promise<DeliveryStatus | null> => {
  if (files.length > 1 && !(await confirmVolumes(files.length))) return null;
  try {
    if (destination === 'shareSheet') {
      await shareSheet.shareFiles(files);
      return 'shareSheetClosed';
    }
    const saveResult = await documentPicker.saveDocuments(files);
    return saveResult === 'saved' ? 'saved' : null;
  } catch {
    return 'failed';
  }
};

/**
 * runExport writes the files once; later calls deliver the same files. They
 * stay in the cache directory, because an Android receiver may read them late.
 */
export const useBackupExport = (
  includeDemo: boolean,
): [
  state: ExportState,
  runExport: (destination: ExportDestination) => void,
] => {
  const services = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  const writeFiles = async (context: CoreContext): Promise<ExportResult> => {
    const onProgress = (fraction: number): void =>
      setState({ status: 'exporting', fraction });
    onProgress(0);
    const result = await exportBackup(context, { includeDemo, onProgress });
    setState({ status: 'exported', result, delivery: 'unsaved' });
    return result;
  };

  const [runExport] = useMutation(
    async (context, destination: ExportDestination) => {
      try {
        const result =
          state.status === 'exported'
            ? state.result
            : await writeFiles(context);
        const delivery = await deliverFiles(
          services,
          result.files,
          destination,
        );
        // The files are delivered even if their date cannot be stored.
        if (delivery === 'saved' || delivery === 'shareSheetClosed')
          await updateLastExportAt(context).catch(() => undefined);
        if (delivery) setState({ status: 'exported', result, delivery });
      } catch {
        setState({ status: 'failed', destination });
      }
    },
  );

  return [state, runExport];
};
