import {
  importBackup,
  type Backup,
  type ImportMode,
  type ImportResult,
} from '@withal/core/backup';
import { useState } from 'react';
import { showSaveFailure, useMutation } from '../../hooks';
import { hideToast } from '../../lib/toasts';
import type { ImportSource } from '../../stores/importStore';

type ImportState =
  | { status: 'idle' }
  | { status: 'importing'; fraction: number }
  | { status: 'failed'; mode: ImportMode }
  | { status: 'imported'; mode: ImportMode; result: ImportResult };

type ImportMutation = {
  state: ImportState;
  /** source.onImported rejected. The import itself has committed. */
  hasCallbackFailed: boolean;
  runImport: (mode: ImportMode) => void;
  runImportedCallback: () => void;
};

/** Imports the backup, then runs source.onImported. */
export const useImportMutation = (
  source: ImportSource,
  backup: Backup,
): ImportMutation => {
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const [hasCallbackFailed, setHasCallbackFailed] = useState(false);

  const [runImportedCallback] = useMutation(
    async (context) => {
      await source.onImported?.(context);
      setHasCallbackFailed(false);
    },
    {
      onError: () => {
        // The notice is already visible during a retry, so a toast reports it.
        if (hasCallbackFailed) showSaveFailure();
        setHasCallbackFailed(true);
      },
    },
  );

  const [runImport] = useMutation(async (context, mode: ImportMode) => {
    const onProgress = (fraction: number): void =>
      setState({ status: 'importing', fraction });
    // An Undo that is still offered would write rows from before the import.
    hideToast();
    onProgress(0);
    try {
      const result = await importBackup(context, backup, { mode, onProgress });
      await runImportedCallback();
      setState({ status: 'imported', mode, result });
    } catch {
      setState({ status: 'failed', mode });
    }
  });

  return { state, hasCallbackFailed, runImport, runImportedCallback };
};
