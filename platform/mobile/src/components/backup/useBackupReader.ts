import {
  previewImport,
  type Backup,
  type ImportPreview,
  type ProblemReport,
} from '@withal/core/backup';
import type { CoreContext } from '@withal/core/services';
import { useEffect, useState } from 'react';
import { useCoreContext } from '../../hooks';
import type { ImportSource } from '../../stores/importStore';

type ReadState =
  | { status: 'reading'; fraction: number }
  | { status: 'failed' }
  | { status: 'invalid'; report: ProblemReport }
  | { status: 'valid'; backup: Backup; preview: ImportPreview };

const INITIAL_STATE: ReadState = { status: 'reading', fraction: 0 };

const readSource = async (
  context: CoreContext,
  source: ImportSource,
  onProgress: (fraction: number) => void,
): Promise<ReadState> => {
  try {
    const result = await source.readBackup({ onProgress });
    if (result.status === 'invalid')
      return { status: 'invalid', report: result };
    return { ...result, preview: await previewImport(context, result.backup) };
  } catch {
    return { status: 'failed' };
  }
};

/** Reads and validates the source's backup. It writes nothing. */
export const useBackupReader = (
  source: ImportSource,
): [state: ReadState, retryRead: () => void] => {
  const context = useCoreContext();
  const [state, setState] = useState<ReadState>(INITIAL_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const updateState = (nextState: ReadState): void => {
      if (isCurrent) setState(nextState);
    };
    updateState(INITIAL_STATE);
    void readSource(context, source, (fraction) =>
      updateState({ status: 'reading', fraction }),
    ).then(updateState);
    return () => {
      isCurrent = false;
    };
  }, [context, retryCount, source]);

  return [state, () => setRetryCount(retryCount + 1)];
};
