export * from './equivalence';
export * from './mutations';
export * from './queries';
