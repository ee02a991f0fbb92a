export * from './advisoryLocks';
export { createPool } from './createPool';
export * from './migrateDatabase';
export * from './runTransaction';
export * from './schema';
