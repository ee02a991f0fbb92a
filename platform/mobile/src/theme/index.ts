export * from './accentColors';
export * from './metrics';
export * from './useTheme';
