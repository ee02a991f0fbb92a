export { clearAllData } from './clearAllData';
export * from './deleteUnusedFiles';
export * from './openCoreContext';
