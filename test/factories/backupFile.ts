import { randomUUID } from 'node:crypto';
import { readBackupBytes, importBackup } from '@withal/core/backup';

// The records have only the fields that the file format requires.

const CREATED_AT = '2027-01-01T00:00:00.000Z';

const createRecord = (fields) => ({
  id: randomUUID(),
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...fields,
});

export const createMemberRecord = (fields = {}) =>
  createRecord({ name: 'Wren', color: '#2fa69a', ...fields });

export const createGroupRecord = (fields = {}) =>
  createRecord({ name: 'Daily life', color: '#6c7be8', ...fields });

export const createNoteRecord = (fields = {}) =>
  createRecord({ body: 'Rough morning', at: CREATED_AT, ...fields });

export const createRelationshipRecord = (fields) =>
  createRecord({ type: 'protects', ...fields });

export const createSessionRecord = (fields) => ({
  id: randomUUID(),
  startAt: CREATED_AT,
  ...fields,
});

export const createBackupFile = (fields = {}) => ({
  format: 'parts-backup',
  version: 1,
  exportedAt: '2027-01-08T00:00:00.000Z',
  profile: { id: 'profile', name: 'Harbor', createdAt: CREATED_AT },
  members: [],
  groups: [],
  sessions: [],
  notes: [],
  ...fields,
});

/** Accepts the file's text or its JSON value. */
export const encodeBackupFile = (file: unknown) =>
  new TextEncoder().encode(
    typeof file === 'string' ? file : JSON.stringify(file),
  );

export const getValidBackup = (readResult) => {
  if (readResult.status !== 'valid') {
    throw new Error(
      `backup is invalid: ${JSON.stringify(readResult.problems)}`,
    );
  }
  return readResult.backup;
};

export const parseBackupFile = async (file: unknown) =>
  getValidBackup(await readBackupBytes(encodeBackupFile(file)));

export const importBackupFile = async (
  context,
  file: unknown,
  mode = 'replace',
) => importBackup(context, await parseBackupFile(file), { mode });
