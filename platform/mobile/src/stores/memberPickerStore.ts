import { createAppStore } from './createAppStore';

type MemberPickerState = {
  /** Navigation parameters must be serializable, so the callback is kept here. */
  onPick: ((memberIds: string[]) => void) | null;
};

export const useMemberPickerStore = createAppStore<MemberPickerState>({
  onPick: null,
});
