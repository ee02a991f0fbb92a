import { utf8fromString } from '@exodus/bytes/utf8.js';
import { MAX_BACKUP_BYTES } from '@withal/common';
import type { RecordType } from '@withal/common/backup';
import type { FileStore } from '../../services';
import { getTotalRecordCount } from '../backup';
import { createProgressCounter, type ProgressOptions } from '../progress';
import type { VolumeChunk } from './chunks';
import {
  formatFooter,
  formatHeader,
  formatRecords,
  formatSeparator,
} from './jsonFragments';
import { generateRecordBatches, type RecordBatch } from './recordBatches';
import type { Snapshot } from './snapshot';

const MAX_FOOTER_BYTES = 256;

type Volume = { index: number; size: number; openType: RecordType | null };

const encodeBatch = (volume: Volume, batch: RecordBatch): Uint8Array =>
  utf8fromString(
    formatSeparator(volume.openType, batch.recordType) +
      formatRecords(batch.records),
  );

/** Yields the snapshot as JSON volumes of less than MAX_BACKUP_BYTES each. */
export const serializeSnapshot = async function* (
  fileStore: FileStore,
  snapshot: Snapshot,
  { onProgress }: ProgressOptions,
): AsyncGenerator<VolumeChunk> {
  const advanceProgress = createProgressCounter(
    getTotalRecordCount(snapshot),
    onProgress,
  );
  const header = utf8fromString(formatHeader(snapshot));
  let volume: Volume = { index: 1, size: header.length, openType: null };
  const volumes = [volume];
  yield { volumeIndex: volume.index, bytes: header };

  for await (const batch of generateRecordBatches(fileStore, snapshot)) {
    let bytes = encodeBatch(volume, batch);
    if (volume.size + bytes.length + MAX_FOOTER_BYTES > MAX_BACKUP_BYTES) {
      volume = { index: volume.index + 1, size: header.length, openType: null };
      volumes.push(volume);
      yield { volumeIndex: volume.index, bytes: header };
      bytes = encodeBatch(volume, batch);
    }
    yield { volumeIndex: volume.index, bytes };
    volume.size += bytes.length;
    volume.openType = batch.recordType;
    await advanceProgress(batch.records.length);
  }

  // The volume count is known only now, so it is the last key of each file.
  for (const { index, openType } of volumes) {
    const footer = formatFooter(openType, { index, count: volumes.length });
    yield { volumeIndex: index, bytes: utf8fromString(footer) };
  }
};
