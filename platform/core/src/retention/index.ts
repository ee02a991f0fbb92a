export * from './purge';
