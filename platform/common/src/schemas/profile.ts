import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import {
  createOptionalTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './fields';

export const LOCK_GRACE_PERIODS_SEC = [0, 60, 300] as const;

export const profileInputSchema = z.object({
  name: nameSchema,
  description: createOptionalTextSchema(MAX_LENGTH.description),
});

/** Never written to a backup file, and never read from one. */
export const deviceSettingsSchema = z.object({
  setupComplete: z.boolean(),
  appLock: z.boolean(),
  lockGraceSec: z.literal(LOCK_GRACE_PERIODS_SEC),
  cloudBackupId: idSchema.nullable(),
  cloudServerUrl: z.string().nullable(),
  lastCloudSaveAt: timestampSchema.nullable(),
  lastCloudSaveEtag: z.string().nullable(),
  lastCloudSaveSize: z.int().nullable(),
  lastCloudSaveRecordCount: z.int().nullable(),
  lastExportAt: timestampSchema.nullable(),
});

export const profileSchema = z.object({
  id: z.string(),
  ...profileInputSchema.shape,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  ...deviceSettingsSchema.shape,
});

export type ProfileInput = z.input<typeof profileInputSchema>;
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
export type Profile = z.infer<typeof profileSchema>;
