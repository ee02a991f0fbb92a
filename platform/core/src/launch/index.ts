export * from './openCoreContext';
