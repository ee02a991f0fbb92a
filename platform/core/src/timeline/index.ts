export * from './days';
export * from './queries';
export type * from './types';
