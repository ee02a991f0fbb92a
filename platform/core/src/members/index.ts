export * from './avatars';
export * from './mutations';
export * from './queries';
export * from './search';
