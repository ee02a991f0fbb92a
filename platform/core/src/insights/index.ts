export * from './queries';
export type * from './types';
