export * from './archive';
export * from './avatars';
export * from './lastFronted';
export * from './mutations';
export * from './queries';
export * from './search';
