export * from './purge';
export * from './queries';
