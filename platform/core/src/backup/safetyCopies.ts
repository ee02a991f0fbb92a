import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import type { Transaction } from '../database';
import { generateId, type CoreContext, type FileStore } from '../services';
import {
  getRecordCounts,
  getTotalSize,
  type Backup,
  type RecordCounts,
} from './backup';
import { readSnapshot } from './export/snapshot';
import { writeVolumes } from './export/writeVolumes';
import type { ProgressOptions } from './progress';
import { listDraftRows } from './queries';
import { readBackupFiles, type ReadBackupResult } from './read/readBackup';

// A safety copy is a directory of volumes and a manifest. The manifest is
// written last and deleted first, so a directory without one is a partial copy.
const MANIFEST_NAME = 'manifest.json';

export type SafetyCopy = {
  id: string;
  createdAt: number;
  counts: RecordCounts;
  size: number;
};

type Manifest = Omit<SafetyCopy, 'id'> & Pick<Backup, 'drafts'>;

const getRootDirectory = (fileStore: FileStore): string =>
  `${fileStore.privateDirectory}/safety-copies`;

const getCopyDirectory = (fileStore: FileStore, copyId: string): string =>
  `${getRootDirectory(fileStore)}/${copyId}`;

/** Returns null when the manifest is missing, or its write was interrupted. */
const findManifest = async (
  fileStore: FileStore,
  directory: string,
): Promise<Manifest | null> => {
  const files = await fileStore.listDirectory(directory);
  const file = files.find(({ name }) => name === MANIFEST_NAME);
  if (!file) return null;
  // Outside the try block: a read error must not mark a copy as partial.
  const bytes = await fileStore.readFile(file.path);
  try {
    return JSON.parse(utf8toString(bytes)) as Manifest;
  } catch {
    return null;
  }
};

export const deleteSafetyCopy = async (
  { fileStore }: CoreContext,
  copyId: string,
): Promise<void> => {
  const directory = getCopyDirectory(fileStore, copyId);
  await fileStore.deletePath(`${directory}/${MANIFEST_NAME}`);
  await fileStore.deletePath(directory);
};

/** Exports all the data, demo records and note drafts included. */
export const createSafetyCopy = async (
  context: CoreContext,
  transaction: Transaction,
  options: ProgressOptions,
): Promise<void> => {
  const { clock, cryptoProvider, fileStore } = context;
  const copyId = generateId(cryptoProvider);
  const directory = getCopyDirectory(fileStore, copyId);
  const snapshot = await readSnapshot(transaction, {
    exportedAt: clock.getTime(),
    includeDemo: true,
  });
  try {
    const files = await writeVolumes(fileStore, snapshot, directory, options);
    const manifest: Manifest = {
      createdAt: snapshot.exportedAt,
      counts: getRecordCounts(snapshot),
      size: getTotalSize(files),
      drafts: await listDraftRows(transaction),
    };
    await fileStore.writeFile(
      `${directory}/${MANIFEST_NAME}`,
      utf8fromString(JSON.stringify(manifest)),
    );
  } catch (error) {
    await deleteSafetyCopy(context, copyId);
    throw error;
  }
};

/** Lists the complete copies, newest first. It reads only their manifests. */
export const listSafetyCopies = async (
  fileStore: FileStore,
): Promise<SafetyCopy[]> => {
  const copies: SafetyCopy[] = [];
  const directories = await fileStore.listDirectory(
    getRootDirectory(fileStore),
  );
  for (const { name, path } of directories) {
    const manifest = await findManifest(fileStore, path);
    if (!manifest) continue;
    const { createdAt, counts, size } = manifest;
    copies.push({ id: name, createdAt, counts, size });
  }
  return copies.sort((left, right) => right.createdAt - left.createdAt);
};

export const readSafetyCopy = async (
  fileStore: FileStore,
  copyId: string,
  options: ProgressOptions = {},
): Promise<ReadBackupResult> => {
  const directory = getCopyDirectory(fileStore, copyId);
  const manifest = await findManifest(fileStore, directory);
  if (!manifest) throw new Error(`copyId (${copyId}) has no manifest`);

  const files = await fileStore.listDirectory(directory);
  const volumes = files.filter(({ name }) => name !== MANIFEST_NAME);
  const result = await readBackupFiles(fileStore, volumes, options);
  if (result.status === 'invalid') return result;
  return { ...result, backup: { ...result.backup, drafts: manifest.drafts } };
};

/** Runs at launch only: a copy that is being written is partial too. */
export const deletePartialSafetyCopies = async ({
  fileStore,
}: CoreContext): Promise<void> => {
  const directories = await fileStore.listDirectory(
    getRootDirectory(fileStore),
  );
  for (const { path } of directories) {
    const manifest = await findManifest(fileStore, path);
    if (!manifest) await fileStore.deletePath(path);
  }
};
