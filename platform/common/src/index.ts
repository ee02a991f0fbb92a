export * from './colors';
export * from './limits';
export * from './schemas';
export * from './text';
export * from './time';
