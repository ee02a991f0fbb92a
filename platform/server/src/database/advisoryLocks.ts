/** Arbitrary values. Replicas of different releases must agree on them. */
export const ADVISORY_LOCK_KEY = {
  migration: 948_425_001,
  storageQuota: 948_425_002,
} as const;
