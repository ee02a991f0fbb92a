import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import {
  backupFileSchema,
  backupFormatSchema,
  backupVersionSchema,
  type BackupFile,
} from '@withal/common/backup';
import { parseValue } from './parseValue';
import type { ProblemListener } from './problems';

const decodeText = (
  bytes: Uint8Array,
  onProblem: ProblemListener,
): string | null => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    onProblem({ code: 'notUtf8' });
    return null;
  }
};

// The SyntaxError is discarded because its message quotes the user's text.
const parseJson = (
  text: string,
  onProblem: ProblemListener,
): { value: unknown } | null => {
  try {
    return { value: JSON.parse(text) };
  } catch {
    onProblem({ code: /^\s*\{/.test(text) ? 'damagedJson' : 'notJson' });
    return null;
  }
};

/** Validates everything but the records. Returns null after a problem. */
export const parseFile = (
  bytes: Uint8Array,
  onProblem: ProblemListener,
): BackupFile | null => {
  const text = decodeText(bytes, onProblem);
  if (text === null) return null;
  const json = parseJson(text, onProblem);
  if (!json) return null;

  // The other fields of a foreign or newer file would give misleading problems.
  if (!backupFormatSchema.safeParse(json.value).success) {
    onProblem({ code: 'notBackup', field: 'format' });
    return null;
  }
  if (!parseValue(backupVersionSchema, json.value, onProblem)) return null;
  return parseValue(backupFileSchema, json.value, onProblem);
};
