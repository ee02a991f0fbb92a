export * from './errors';
export * from './mutations';
export * from './queries';
