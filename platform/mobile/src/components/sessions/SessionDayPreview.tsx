import type { MemberOverview, Session } from '@withal/common';
import {
  clipSessions,
  listSessionsInRange,
  packIntoLanes,
} from '@withal/core/sessions';
import { getDayRange } from '@withal/core/timeline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDatabaseQuery, useDateFormatter, useServices } from '../../hooks';
import { DayAxis } from '../fronting/DayAxis';
import { SessionLanes } from '../fronting/SessionLanes';
import { Text } from '../ui';
import type { SessionDraft } from './useSessionDraft';

const MAX_OTHER_LANE_COUNT = 3;

type SessionDayPreviewProps = {
  draft: SessionDraft;
  /** The session that the draft replaces. */
  storedSession: Session | null;
  membersById: Map<string, MemberOverview>;
};

/** The day on which the draft starts: the draft in the first lane, then the other sessions. */
export const SessionDayPreview = ({
  draft,
  storedSession,
  membersById,
}: SessionDayPreviewProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const now = useServices().clock.getTime();
  const day = getDayRange(draft.startAt);
  const { data: sessions = [] } = useDatabaseQuery(listSessionsInRange, day);

  const otherSessions = sessions.filter(
    ({ memberId, startAt }) =>
      memberId !== storedSession?.memberId || startAt !== storedSession.startAt,
  );
  const otherSegments = clipSessions(otherSessions, day, now);
  const { lanes } = packIntoLanes(otherSegments, MAX_OTHER_LANE_COUNT);
  const draftLane = clipSessions(
    [{ ...draft, memberId: draft.memberId ?? '' }],
    day,
    now,
  );
  const otherMemberIds = new Set(otherSegments.map(({ memberId }) => memberId));
  const names = [...otherMemberIds]
    .map((id) => membersById.get(id)?.name)
    .join(', ');

  return (
    <View className="gap-2 py-2">
      <Text variant="label" className="font-semibold">
        {formatDay(draft.startAt)}
      </Text>
      <View aria-hidden className="gap-1">
        <SessionLanes
          day={day}
          lanes={[draftLane, ...lanes]}
          membersById={membersById}
        />
        <DayAxis day={day} />
      </View>
      {names !== '' && (
        <Text variant="caption" numberOfLines={3}>
          {t('sessions.editor.otherSessions', { names })}
        </Text>
      )}
    </View>
  );
};
