export type CloudRoutes = { CloudSave: undefined; CloudRestore: undefined };

export const CLOUD_SCREENS = {};
