export * from './drafts';
export * from './mutations';
export * from './queries';
export * from './search';
