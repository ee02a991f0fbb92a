export * from './drafts';
export * from './excerpts';
export * from './mutations';
export * from './queries';
export * from './search';
