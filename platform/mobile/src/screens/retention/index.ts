import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export type RetentionRoutes = { RecentlyDeleted: undefined };

export const RETENTION_SCREENS = { RecentlyDeleted: RecentlyDeletedScreen };
