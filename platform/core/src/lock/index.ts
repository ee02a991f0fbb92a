export * from './authentication';
export * from './mutations';
export * from './queries';
export * from './reducer';
export * from './state';
export * from './tracking';
