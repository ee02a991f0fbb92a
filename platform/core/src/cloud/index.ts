export * from './credentials';
export * from './encryption';
export * from './errors';
export * from './serverUrl';
