export * from './coalesce';
export * from './fronting';
export * from './lanes';
export * from './queries';
export * from './undo';
