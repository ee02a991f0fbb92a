import type { Migration } from '../runMigrations';
import { INITIAL_SCHEMA } from './initialSchema';

/** Append only: a released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [INITIAL_SCHEMA];
