export { replaceMemberGroups } from './links';
export * from './mutations';
export * from './queries';
