export * from './LockSettingsSection';
export * from './useReauthentication';
