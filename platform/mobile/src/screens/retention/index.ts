export type RetentionRoutes = { RecentlyDeleted: undefined };

export const RETENTION_SCREENS = {};
