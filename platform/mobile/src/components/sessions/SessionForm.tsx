import { PALETTE, type MemberOverview, type Session } from '@withal/common';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks';
import { EditorScreen } from '../layout';
import { DemoRecordNotice } from '../members/DemoRecordNotice';
import { Button, FieldError } from '../ui';
import { SessionDayPreview } from './SessionDayPreview';
import { SessionDuration } from './SessionDuration';
import { SessionMemberCard } from './SessionMemberCard';
import { SessionTimeFields } from './SessionTimeFields';
import { useSessionDeletion } from './useSessionDeletion';
import { useSessionDraft } from './useSessionDraft';
import { useSessionSave } from './useSessionSave';

type SessionFormProps = {
  /** Null for a new session. */
  session: Session | null;
  initialMemberId: string | null;
  membersById: Map<string, MemberOverview>;
};

export const SessionForm = ({
  session,
  initialMemberId,
  membersById,
}: SessionFormProps): ReactElement => {
  const { t } = useTranslation();
  const draftState = useSessionDraft(session, initialMemberId);
  const { draft } = draftState;
  const member = draft.memberId ? membersById.get(draft.memberId) : undefined;
  const color = member?.color ?? PALETTE.slate;
  const closeEditor = useDiscardGuard(draftState.hasChanges);
  const deleteSession = useSessionDeletion(closeEditor);
  const { saveSession, isSaving, fieldError } = useSessionSave({
    sessionId: session?.id,
    member,
    draftState,
    onSaved: closeEditor,
  });

  const deleteButton = session && (
    <Button
      label={t('sessions.editor.delete')}
      icon={Trash2}
      variant="destructiveOutline"
      onPress={() => deleteSession(session.id)}
    />
  );
  return (
    <EditorScreen
      title={t(session ? 'sessions.editor.title' : 'sessions.add')}
      isSaving={isSaving}
      onSave={saveSession}
      footer={deleteButton}
    >
      <SessionMemberCard
        member={member}
        color={color}
        onChange={draftState.setMemberId}
      >
        <SessionDuration times={draft} color={color} />
      </SessionMemberCard>
      {fieldError?.field === 'memberId' && (
        <FieldError message={fieldError.message} />
      )}
      <SessionTimeFields
        draftState={draftState}
        color={color}
        fieldError={fieldError}
      />
      <SessionDayPreview
        draft={draft}
        storedSession={session}
        membersById={membersById}
      />
      {member?.isDemo && <DemoRecordNotice />}
    </EditorScreen>
  );
};
