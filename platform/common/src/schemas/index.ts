export * from './fields';
export * from './group';
export * from './member';
export * from './note';
export * from './profile';
export * from './relationship';
export * from './session';
