export * from './authenticator';
export * from './cloudStore';
export * from './context';
export * from './crypto';
export * from './storage';
