import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { exportBackup, readBackupFiles } from '@withal/core/backup';
import { sql } from '@withal/core/database';
import { listMembers, resolveAvatarPath } from '@withal/core/members';
import { createTestContext } from '../support/context';
import { getValidBackup, importBackupFile } from './backupFile';
import { PHOTO_PATH, setAvatarBytes } from './photo';

const TYPICAL_PHOTO_BYTES = 50_000;

export const AVATAR_BYTES = readFileSync(PHOTO_PATH);

/** A device whose data is that of the backup file. */
export const createContextFromFile = async (file: unknown) => {
  const context = await createTestContext();
  await importBackupFile(context, file);
  return context;
};

/** Gives every member a distinct JPEG, padded after its end marker. */
export const addAvatars = async (context) => {
  for (const { id } of await listMembers(context.database)) {
    const bytes = Buffer.alloc(TYPICAL_PHOTO_BYTES, id);
    AVATAR_BYTES.copy(bytes);
    await setAvatarBytes(context, id, bytes);
  }
};

/** Exports a backup of one volume, and returns its JSON value. */
export const exportBackupFile = async (
  context,
  { includeDemo = true } = {},
) => {
  const { files } = await exportBackup(context, { includeDemo });
  return JSON.parse(readFileSync(files[0].path, 'utf8'));
};

export const exportAndReadBackup = async (context) => {
  const { files } = await exportBackup(context, { includeDemo: true });
  return getValidBackup(await readBackupFiles(context.fileStore, files));
};

const hashAvatar = (fileStore, avatarPath: string) =>
  createHash('sha256')
    .update(readFileSync(resolveAvatarPath(fileStore, avatarPath)))
    .digest('hex');

/** Returns the sorted rows of every table, with a content hash as avatarPath. */
export const dumpTables = async (
  { database, fileStore },
  omittedColumns: string[] = [],
) => {
  const rowsByTable = {};
  for (const table of await database.introspection.getTables()) {
    const columns = table.columns
      .map(({ name }) => name)
      .filter((name) => !omittedColumns.includes(name));
    const rows = await database
      .selectFrom(table.name)
      .select(columns)
      .orderBy(sql.join(columns.map((name) => sql.ref(name))))
      .execute();
    rowsByTable[table.name] = rows.map((row) =>
      row.avatarPath
        ? { ...row, avatarPath: hashAvatar(fileStore, row.avatarPath) }
        : row,
    );
  }
  return rowsByTable;
};

/** Lists the paths of the files below directory, at any depth. */
export const listFilePaths = (directory: string) =>
  existsSync(directory)
    ? readdirSync(directory, { recursive: true })
        .map((name) => `${directory}/${name}`)
        .filter((path) => statSync(path).isFile())
    : [];
