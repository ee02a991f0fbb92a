export * from './DailySessionChart';
export * from './FronterLoader';
export * from './frontingActions';
