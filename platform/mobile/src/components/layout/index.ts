export * from './EditorScreen';
export * from './FloatingButton';
export * from './PageIntro';
export * from './Screen';
export * from './ScreenList';
export * from './ScrollScreen';
export * from './StackHeader';
export * from './TabHeader';
