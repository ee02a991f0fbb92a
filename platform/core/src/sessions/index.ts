export * from './coalesce';
export {
  deleteSession,
  deleteSessionPermanently,
  restoreSession,
  type SessionDeletion,
} from './deletion';
export * from './fronting';
export * from './history';
export * from './lanes';
export * from './mutations';
export * from './queries';
export * from './segments';
export * from './suggestions';
export * from './undo';
export { SessionValidationError, type SessionViolation } from './validation';
