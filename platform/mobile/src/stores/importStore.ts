import type { ImportMode, ReadBackupResult } from '@withal/core/backup';
import type { CoreContext } from '@withal/core/services';
import { createAppStore } from './createAppStore';

export type ImportSource = {
  /** onProgress receives the completed fraction, from 0 to 1. */
  readBackup: (options: {
    onProgress: (fraction: number) => void;
  }) => Promise<ReadBackupResult>;
  /**
   * Runs after the import has committed. A rejection keeps the imported data,
   * and is shown as a failure to set up Cloud Save, with a retry.
   */
  onImported?: (context: CoreContext) => Promise<unknown>;
  /** The preselected mode. The default is merge. */
  initialMode?: ImportMode;
  /** A failed read then offers the file picker instead of a retry. */
  isPickedFile?: boolean;
};

type ImportState = {
  /** Navigation parameters must be serializable, so the source is kept here. */
  source: ImportSource | null;
};

export const useImportStore = createAppStore<ImportState>({ source: null });
