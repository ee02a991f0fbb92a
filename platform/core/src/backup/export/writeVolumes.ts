import { format } from 'date-fns';
import type { FileEntry, FileStore } from '../../services';
import type { ProgressOptions } from '../progress';
import { combineChunks } from './chunks';
import { serializeSnapshot } from './serializeSnapshot';
import type { Snapshot } from './snapshot';

const getVolumeName = (
  exportedAt: number,
  volumeIndex: number,
  volumeCount: number,
): string => {
  const suffix = volumeCount > 1 ? `-${volumeIndex}-of-${volumeCount}` : '';
  return `withal-backup-${format(exportedAt, 'yyyy-MM-dd')}${suffix}.json`;
};

/** outputDirectory must not exist. After a failure the caller deletes it. */
export const writeVolumes = async (
  fileStore: FileStore,
  snapshot: Snapshot,
  outputDirectory: string,
  options: ProgressOptions,
): Promise<FileEntry[]> => {
  const getTemporaryPath = (volumeIndex: number): string =>
    `${outputDirectory}/${volumeIndex}.partial`;
  const volumeSizes = new Map<number, number>();

  await fileStore.createDirectory(outputDirectory);
  const chunks = serializeSnapshot(fileStore, snapshot, options);
  for await (const { volumeIndex, bytes } of combineChunks(chunks)) {
    const path = getTemporaryPath(volumeIndex);
    const size = volumeSizes.get(volumeIndex) ?? 0;
    if (size === 0) await fileStore.writeFile(path, bytes);
    else await fileStore.appendFile(path, bytes);
    volumeSizes.set(volumeIndex, size + bytes.length);
  }

  const files: FileEntry[] = [];
  for (const [index, size] of volumeSizes) {
    const name = getVolumeName(snapshot.exportedAt, index, volumeSizes.size);
    const path = `${outputDirectory}/${name}`;
    await fileStore.moveFile(getTemporaryPath(index), path);
    files.push({ name, path, size });
  }
  return files;
};
