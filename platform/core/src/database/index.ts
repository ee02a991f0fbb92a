export * from './archivedRows';
export * from './batches';
export * from './columns';
export { sql, type RawBuilder } from './kysely.cjs';
export * from './openDatabase';
export { DatabaseVersionError } from './runMigrations';
export type * from './tables';
