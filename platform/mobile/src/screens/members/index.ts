import { RelationshipEditorScreen } from '../relationships/RelationshipEditorScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MemberEditorScreen } from './MemberEditorScreen';

export type MemberRoutes = {
  MemberDetail: { memberId: string };
  MemberEditor: { memberId?: string };
  /** memberId is the member from whose perspective the relationship is shown. */
  RelationshipEditor: { memberId: string; relationshipId?: string };
};

export const MEMBER_SCREENS = {
  MemberDetail: MemberDetailScreen,
  MemberEditor: MemberEditorScreen,
  RelationshipEditor: RelationshipEditorScreen,
};
