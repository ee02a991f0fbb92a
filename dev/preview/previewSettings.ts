/** Simulated device conditions. Each is a localStorage item, `preview.<name>`. */
export type PreviewSetting =
  /** Milliseconds to add to the clock. */
  | 'clockOffsetMs'
  /** A regular expression. SQL statements that match it fail. */
  | 'failingSql'
  /** A regular expression. SQL statements that match it never finish. */
  | 'pendingSql'
  /** Skips rewriting the database file, which a phone never does. */
  | 'isPersistenceDisabled'
  | 'isPasscodeMissing'
  | 'isPhotoAccessDenied';

export const getPreviewSetting = (name: PreviewSetting): string | null =>
  localStorage.getItem(`preview.${name}`);
