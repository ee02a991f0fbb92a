export {
  useCoreContext,
  useDateFormatter,
  useProfile,
  useRestartApp,
  useServices,
} from '../contexts/appContexts';
export * from './useAndroidBack';
export * from './useClockValue';
export * from './useDateTimePicker';
export * from './useDiscardGuard';
export * from './useLayoutMetrics';
export * from './useMemberPicker';
export * from './useMembers';
export * from './useMutation';
export * from './usePagedQuery';
export * from './useQuery';
