import { idSchema, MAX_LENGTH, sanitizeText } from '@withal/common';
import {
  backupGroupSchema,
  backupMemberSchema,
  backupNoteSchema,
  backupRelationshipSchema,
  backupSessionSchema,
  type RecordType,
} from '@withal/common/backup';
import { z } from 'zod';
import { splitIntoBatches } from '../../database';
import { getTotalRecordCount, type BackupRecords } from '../backup';
import { createProgressCounter, type ProgressListener } from '../progress';
import type { NamedBackupFile } from './checkVolumes';
import { parseValue } from './parseValue';
import type { ProblemListener } from './problems';

const identifiedRecordSchema = z.object({ id: idSchema });

const recordNameSchema = z
  .union([
    z.object({ name: z.string() }).transform(({ name }) => name),
    z.object({ title: z.string() }).transform(({ title }) => title),
  ])
  .transform((name) => sanitizeText(name.slice(0, MAX_LENGTH.name)).trim());

const getRecordName = (value: unknown): string | undefined =>
  recordNameSchema.safeParse(value).data || undefined;

/** Includes invalid members, so that their sessions add no further problems. */
const getDeclaredMemberIds = (files: NamedBackupFile[]): Set<unknown> =>
  new Set(
    files
      .flatMap(({ members }) => members)
      .map((member) => identifiedRecordSchema.safeParse(member).data?.id),
  );

/** Validates fields, id uniqueness and member references across the volumes. */
export const parseRecords = async (
  files: NamedBackupFile[],
  onProblem: ProblemListener,
  onProgress: ProgressListener,
): Promise<BackupRecords> => {
  const memberIds = getDeclaredMemberIds(files);
  const advanceProgress = createProgressCounter(
    files.reduce((sum, file) => sum + getTotalRecordCount(file), 0),
    onProgress,
  );

  const parseArrays = async <Output extends { id: string }>(
    recordType: RecordType,
    schema: z.ZodType<Output>,
    memberIdFields: (keyof Output & string)[] = [],
  ): Promise<Output[]> => {
    const recordsById = new Map<string, Output>();

    const addRecord = (
      value: unknown,
      index: number,
      fileName?: string,
    ): void => {
      const onRecordProblem: ProblemListener = (problem) => {
        const recordName = getRecordName(value);
        onProblem({ ...problem, fileName, recordType, index, recordName });
      };
      const record = parseValue(schema, value, onRecordProblem);
      if (!record) return;
      if (recordsById.has(record.id)) {
        onRecordProblem({ code: 'duplicateId', field: 'id' });
      }
      for (const field of memberIdFields) {
        if (!memberIds.has(record[field])) {
          onRecordProblem({ code: 'missingMember', field });
        }
      }
      recordsById.set(record.id, record);
    };

    for (const file of files) {
      for (const batch of splitIntoBatches([...file[recordType].entries()])) {
        for (const [index, value] of batch) {
          addRecord(value, index, file.fileName);
        }
        await advanceProgress(batch.length);
      }
    }
    return [...recordsById.values()];
  };

  return {
    members: await parseArrays('members', backupMemberSchema),
    groups: await parseArrays('groups', backupGroupSchema),
    relationships: await parseArrays(
      'relationships',
      backupRelationshipSchema,
      ['sourceMemberId', 'targetMemberId'],
    ),
    sessions: await parseArrays('sessions', backupSessionSchema, ['memberId']),
    notes: await parseArrays('notes', backupNoteSchema),
  };
};
