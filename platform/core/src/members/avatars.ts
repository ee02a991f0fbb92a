import { generateId, type CoreContext, type FileStore } from '../services';

export const getAvatarDirectory = (fileStore: FileStore): string =>
  `${fileStore.privateDirectory}/avatars`;

/** Resolves Member.avatarPath against the current app container. */
export const resolveAvatarPath = (
  fileStore: FileStore,
  avatarPath: string,
): string => `${getAvatarDirectory(fileStore)}/${avatarPath}`;

/** Writes a new file, never an existing one, and returns its avatarPath. */
export const writeAvatarFile = async (
  { cryptoProvider, fileStore }: CoreContext,
  jpegBytes: Uint8Array,
): Promise<string> => {
  const avatarPath = `${generateId(cryptoProvider)}.jpg`;
  await fileStore.createDirectory(getAvatarDirectory(fileStore));
  await fileStore.writeFile(
    resolveAvatarPath(fileStore, avatarPath),
    jpegBytes,
  );
  return avatarPath;
};

/**
 * Deletes the avatar files that no member references. It holds a transaction,
 * so a caller that writes a file and its row in one transaction cannot lose
 * the file in between. Failures are ignored: every launch runs it again.
 */
export const deleteUnreferencedAvatars = ({
  database,
  fileStore,
}: CoreContext): Promise<void> =>
  database
    .transaction()
    .execute(async (transaction) => {
      const members = await transaction
        .selectFrom('members')
        .select('avatarPath')
        .where('avatarPath', 'is not', null)
        .execute();
      const referencedNames = new Set(members.map((row) => row.avatarPath));
      const files = await fileStore.listDirectory(
        getAvatarDirectory(fileStore),
      );
      for (const { name, path } of files) {
        if (!referencedNames.has(name)) await fileStore.deletePath(path);
      }
    })
    .catch(() => undefined);
