export * from './http';
export * from './objectFormat';
