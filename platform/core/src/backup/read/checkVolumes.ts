import type { BackupFile } from '@withal/common/backup';
import type { ProblemListener } from './problems';

export type NamedBackupFile = BackupFile & { fileName?: string };

const isSameBackup = (left: BackupFile, right: BackupFile): boolean =>
  left.exportedAt === right.exportedAt &&
  left.profile.id === right.profile.id &&
  left.volume.count === right.volume.count;

/** Checks that files holds each volume of one backup exactly once. */
export const checkVolumes = (
  files: NamedBackupFile[],
  onProblem: ProblemListener,
): void => {
  const [firstFile] = files;
  if (!firstFile) throw new Error('files must not be empty');

  const foreignFile = files.find((file) => !isSameBackup(file, firstFile));
  if (foreignFile) {
    onProblem({ code: 'mixedBackups', fileName: foreignFile.fileName });
    return;
  }
  const { count } = firstFile.volume;
  for (let index = 1; index <= count; index += 1) {
    const volume = { index, count };
    const [match, duplicate] = files.filter(
      (file) => file.volume.index === index,
    );
    if (!match) onProblem({ code: 'missingVolume', volume });
    if (duplicate) {
      onProblem({
        code: 'duplicateVolume',
        fileName: duplicate.fileName,
        volume,
      });
    }
  }
};
