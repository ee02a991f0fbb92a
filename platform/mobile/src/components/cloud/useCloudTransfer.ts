import { hasCloudErrorCode } from '@withal/core/cloud';
import type { CoreContext, TransferOptions } from '@withal/core/services';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useMutation } from '../../hooks';
import { hideToast, showToast } from '../../lib/toasts';
import { getCloudFailure, type CloudFailure } from './cloudFailure';

type TransferDirection = 'upload' | 'download';

type TransferTask = (
  context: CoreContext,
  options: TransferOptions,
) => Promise<void>;

export type ActiveTransfer = {
  direction: TransferDirection;
  /** From 0 to 1. */
  fraction: number;
  controller: AbortController;
};

type CloudTransfer = {
  activeTransfer: ActiveTransfer | null;
  /** The failure of the most recent transfer. */
  failure: CloudFailure | null;
  runTransfer: (
    direction: TransferDirection,
    runTask: TransferTask,
  ) => Promise<void>;
};

/** Runs one cancellable transfer at a time. */
export const useCloudTransfer = (): CloudTransfer => {
  const [activeTransfer, setActiveTransfer] = useState<ActiveTransfer | null>(
    null,
  );
  const [failure, setFailure] = useState<CloudFailure | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const [runTransfer, isRunning] = useMutation(
    async (context, direction: TransferDirection, runTask: TransferTask) => {
      const controller = new AbortController();
      controllerRef.current = controller;
      const onProgress = (fraction: number): void =>
        setActiveTransfer({ direction, fraction, controller });
      // A toast would cover Cancel.
      hideToast();
      setFailure(null);
      onProgress(0);
      try {
        await runTask(context, { signal: controller.signal, onProgress });
      } catch (error) {
        // Handled here so that queries also refresh, which detects a lost key.
        setFailure(getCloudFailure(error));
        if (direction === 'upload' && hasCloudErrorCode(error, 'cancelled'))
          showToast({ message: t('cloud.save.cancelled') });
      }
    },
  );

  // A slow deletion can turn Cloud Save off, and unmount the caller, after a
  // transfer has started. An upload must not then recreate the cloud copy.
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    activeTransfer: isRunning ? activeTransfer : null,
    failure,
    runTransfer,
  };
};
