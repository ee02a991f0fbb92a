import { deletePartialSafetyCopies } from '../backup';
import { deleteUnreferencedAvatars } from '../members';
import type { CoreContext } from '../services';

/**
 * Deletes shared exports and the files of interrupted operations. It runs at
 * each launch without delaying the first screen, and never rejects.
 */
export const deleteUnusedFiles = async (
  context: CoreContext,
): Promise<void> => {
  await Promise.allSettled([
    context.fileStore.deletePath(context.fileStore.cacheDirectory),
    context.photoPicker.deleteTemporaryFiles(),
    deletePartialSafetyCopies(context),
  ]);
  // Last, because it holds the connection that the first screen's queries need.
  await deleteUnreferencedAvatars(context);
};
