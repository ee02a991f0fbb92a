/** Maximum text lengths, in Unicode code points. */
export const MAX_LENGTH = {
  name: 60,
  pronouns: 40,
  role: 60,
  description: 2_000,
  emoji: 16,
  relationshipLabel: 60,
  noteTitle: 120,
  noteBody: 10_000,
} as const;

export const RETENTION_DAYS = 30;

/** A completed session shorter than this is flagged as brief. */
export const BRIEF_SESSION_MS = 30_000;

/** The limit of one backup file, and of a Cloud Save plaintext. */
export const MAX_BACKUP_BYTES = 50_000_000;
