import { MAX_LENGTH } from '@withal/common';
import { MAX_AVATAR_BYTES } from '@withal/common/backup';
import type { z } from 'zod';
import {
  SCHEMA_PROBLEM_CODES,
  type BackupProblem,
  type BackupProblemCode,
  type ProblemListener,
} from './problems';

const MAX_LENGTH_BY_FIELD: Record<string, number> = {
  ...MAX_LENGTH,
  id: MAX_LENGTH.name,
  label: MAX_LENGTH.relationshipLabel,
  title: MAX_LENGTH.noteTitle,
  body: MAX_LENGTH.noteBody,
};

const getIssueLocation = ({
  path,
}: z.core.$ZodIssue): Pick<BackupProblem, 'recordType' | 'field'> => {
  const [key, nestedKey] = path.map(String);
  return key === 'profile' && nestedKey
    ? { recordType: 'profile', field: nestedKey }
    : { field: key };
};

const getProblemCode = ({
  input,
  message,
}: z.core.$ZodIssue): BackupProblemCode => {
  if (input === undefined || input === null) return 'required';
  return (
    SCHEMA_PROBLEM_CODES.find((code) => code === message) ?? 'invalidValue'
  );
};

const toProblem = (issue: z.core.$ZodIssue): BackupProblem => {
  const location = getIssueLocation(issue);
  const code = getProblemCode(issue);
  if (code === 'tooLong' && location.field) {
    return { ...location, code, limit: MAX_LENGTH_BY_FIELD[location.field] };
  }
  if (code === 'avatarTooLarge') {
    return { ...location, code, limit: MAX_AVATAR_BYTES };
  }
  return { ...location, code };
};

/** Returns null after reporting each issue of an invalid value. */
export const parseValue = <Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  onProblem: ProblemListener,
): Output | null => {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  for (const issue of result.error.issues) onProblem(toProblem(issue));
  return null;
};
