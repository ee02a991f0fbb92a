export * from './credentials';
export * from './download';
export * from './encryption';
export * from './errors';
export {
  adoptCloudBackup,
  deleteCloudBackup,
  forgetCloudSave,
  restoreCloudKey,
  setUpCloudSave,
} from './mutations';
export {
  getCloudStatus,
  getStoredCloudAccess,
  hasDifferentCredentials,
  type CloudAccess,
  type CloudSettings,
  type CloudStatus,
  type LastCloudSave,
} from './queries';
export * from './save';
export * from './serverUrl';
