import { findMemberDetail } from '@withal/core/members';
import type { ReactElement } from 'react';
import { ArchivedMemberNotice } from '../../components/members/ArchivedMemberNotice';
import { MemberDetailLayout } from '../../components/members/MemberDetailLayout';
import { MemberFrontToggle } from '../../components/members/MemberFrontToggle';
import { MemberProfile } from '../../components/members/MemberProfile';
import { MemberTotals } from '../../components/members/MemberTotals';
import { RecordFallback } from '../../components/members/RecordFallback';
import type { ScreenProps } from '../../components/navigation/types';
import { MemberNotes } from '../../components/notes/MemberNotes';
import { RelationshipSection } from '../../components/relationships/RelationshipSection';
import { RecentSessions } from '../../components/sessions/RecentSessions';
import { useDatabaseQuery } from '../../hooks';

export const MemberDetailScreen = ({
  route,
}: ScreenProps<'MemberDetail'>): ReactElement => {
  const { memberId } = route.params;
  const { data: detail, hasError } = useDatabaseQuery(
    findMemberDetail,
    memberId,
  );
  if (hasError || !detail)
    return (
      <RecordFallback
        exit="back"
        hasError={hasError}
        isMissing={detail === null}
      />
    );

  const { member, groups, openSession, relatedMembers } = detail;
  return (
    <MemberDetailLayout member={member}>
      <MemberProfile
        member={member}
        groups={groups}
        isFronting={openSession !== null}
      />
      {member.purgeAt === null ? (
        <MemberFrontToggle member={member} openSession={openSession} />
      ) : (
        <ArchivedMemberNotice member={member} purgeAt={member.purgeAt} />
      )}
      <MemberTotals detail={detail} />
      <RelationshipSection member={member} relatedMembers={relatedMembers} />
      <RecentSessions memberId={memberId} canAdd={member.archivedAt === null} />
      <MemberNotes memberId={memberId} canAdd={member.archivedAt === null} />
    </MemberDetailLayout>
  );
};
