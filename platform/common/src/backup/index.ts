export { avatarDataSchema, MAX_AVATAR_BYTES } from './fields';
export * from './file';
export * from './records';
