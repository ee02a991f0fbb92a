import type { MemberSortOrder } from '@withal/core/members';
import { createAppStore } from './createAppStore';

type MemberListState = {
  sortOrder: MemberSortOrder;
  /** The group filter. It may name a group that has since been archived. */
  groupId: string | null;
};

export const useMemberListStore = createAppStore<MemberListState>({
  sortOrder: 'name',
  groupId: null,
});
