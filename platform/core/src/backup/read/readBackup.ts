import { MAX_BACKUP_BYTES } from '@withal/common';
import type { FileEntry, FileStore } from '../../services';
import { getTotalSize, type Backup } from '../backup';
import { countLinks, dropDanglingLinks } from '../links';
import {
  createProgressCounter,
  createStepListener,
  type ProgressListener,
  type ProgressOptions,
} from '../progress';
import { checkVolumes, type NamedBackupFile } from './checkVolumes';
import { parseFile } from './parseFile';
import { parseRecords } from './parseRecords';
import {
  addProblem,
  type ProblemListener,
  type ProblemReport,
} from './problems';

export type ReadBackupResult =
  { status: 'valid'; backup: Backup } | ({ status: 'invalid' } & ProblemReport);

type BackupSource = {
  fileName?: string;
  size: number;
  readBytes: () => Promise<Uint8Array>;
};

/** Returns the files that could be parsed, in volume order. */
const parseSources = async (
  sources: BackupSource[],
  onProblem: ProblemListener,
  onProgress: ProgressListener,
): Promise<NamedBackupFile[]> => {
  const advanceProgress = createProgressCounter(sources.length, onProgress);
  const files: NamedBackupFile[] = [];
  for (const { fileName, size, readBytes } of sources) {
    if (size > MAX_BACKUP_BYTES) {
      onProblem({ code: 'fileTooLarge', fileName, limit: MAX_BACKUP_BYTES });
      continue;
    }
    const file = parseFile(await readBytes(), (problem) =>
      onProblem({ ...problem, fileName }),
    );
    if (file) files.push({ ...file, fileName });
    await advanceProgress(1);
  }
  // A rejected file must not also be reported as a missing volume.
  if (files.length === sources.length) checkVolumes(files, onProblem);
  return files.sort((left, right) => left.volume.index - right.volume.index);
};

const readSources = async (
  sources: BackupSource[],
  { onProgress }: ProgressOptions,
): Promise<ReadBackupResult> => {
  const report: ProblemReport = { problems: [], omittedCount: 0 };
  const onProblem: ProblemListener = (problem) => addProblem(report, problem);

  const onFileProgress = createStepListener(onProgress, 0, 2);
  const files = await parseSources(sources, onProblem, onFileProgress);
  const [firstFile] = files;
  if (!firstFile || report.problems.length > 0) {
    return { status: 'invalid', ...report };
  }

  const onRecordProgress = createStepListener(onProgress, 1, 2);
  const records = await parseRecords(files, onProblem, onRecordProgress);
  if (report.problems.length > 0) return { status: 'invalid', ...report };

  const linkedRecords = dropDanglingLinks(records);
  return {
    status: 'valid',
    backup: {
      ...records,
      ...linkedRecords,
      exportedAt: firstFile.exportedAt,
      profile: firstFile.profile,
      size: getTotalSize(sources),
      droppedLinkCount: countLinks(records) - countLinks(linkedRecords),
      drafts: [],
    },
  };
};

/** Reads one file, or all the volumes of one backup in any order. */
export const readBackupFiles = (
  fileStore: FileStore,
  files: FileEntry[],
  options: ProgressOptions = {},
): Promise<ReadBackupResult> =>
  readSources(
    files.map(({ name, path, size }) => ({
      fileName: name,
      size,
      readBytes: () => fileStore.readFile(path),
    })),
    options,
  );

export const readBackupBytes = (
  bytes: Uint8Array,
  options: ProgressOptions = {},
): Promise<ReadBackupResult> =>
  readSources([{ size: bytes.length, readBytes: async () => bytes }], options);
