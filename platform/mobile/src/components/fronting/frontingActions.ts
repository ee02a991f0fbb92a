import type { MemberOverview } from '@withal/common';
import {
  switchFronters,
  toggleFronting,
  undoFrontingChange,
  type FrontingChange,
} from '@withal/core/sessions';
import { t } from 'i18next';
import { useMemberPicker, useMutation, useServices } from '../../hooks';
import { showToast } from '../../lib/toasts';
import { getFronterIds } from '../../stores/fronterStore';

const useChangeFeedback = (): ((
  change: FrontingChange,
  message: string,
) => void) => {
  const { haptics } = useServices();
  const [undoChange] = useMutation(async (context, change: FrontingChange) => {
    if (await undoFrontingChange(context, change)) return;
    showToast({ message: t('fronting.undoConflict'), isError: true });
  });
  return (change, message) => {
    haptics.playLightImpact();
    showToast({ message, onUndo: () => undoChange(change) });
  };
};

/** Returns a function that starts or ends a member's session, and offers Undo. */
export const useFrontingToggle = (): ((member: MemberOverview) => void) => {
  const showFeedback = useChangeFeedback();
  const [toggleMember] = useMutation(
    async (context, { id, name }: MemberOverview) => {
      const change = await toggleFronting(context, id);
      showFeedback(
        change,
        t(change.starts.length > 0 ? 'fronting.started' : 'fronting.ended', {
          name,
        }),
      );
    },
  );
  return toggleMember;
};

/** Returns a function that lets the user pick the next fronters, and offers Undo. */
export const useFronterSwitch = (): (() => void) => {
  const openMemberPicker = useMemberPicker();
  const showFeedback = useChangeFeedback();
  const [applySwitch] = useMutation(async (context, memberIds: string[]) => {
    const change = await switchFronters(context, memberIds);
    if (change.starts.length + change.ends.length > 0)
      showFeedback(change, t('fronting.switched'));
  });
  return () =>
    openMemberPicker(
      {
        title: t('fronting.switchTitle'),
        mode: 'multiple',
        selectedIds: getFronterIds(),
        confirmLabel: t('fronting.switch'),
      },
      applySwitch,
    );
};
