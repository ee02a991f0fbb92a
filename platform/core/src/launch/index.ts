export { clearAllData } from './clearAllData';
export * from './openCoreContext';
