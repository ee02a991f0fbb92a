/** A name of the maximum length, 60 characters. */
export const LONG_NAME =
  'Alexandria Wilhelmina, Keeper of the Lighthouse and the Maps';
