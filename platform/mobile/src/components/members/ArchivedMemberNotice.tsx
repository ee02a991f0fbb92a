import type { MemberOverview } from '@withal/common';
import { restoreMember } from '@withal/core/members';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter, useMutation } from '../../hooks';
import { showToast } from '../../lib/toasts';
import { Button, Notice } from '../ui';

type ArchivedMemberNoticeProps = { member: MemberOverview; purgeAt: number };

export const ArchivedMemberNotice = ({
  member: { id, name },
  purgeAt,
}: ArchivedMemberNoticeProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormatter();
  const [runRestore, isRestoring] = useMutation(async (context) => {
    await restoreMember(context, id);
    showToast({ message: t('members.detail.archived.restored', { name }) });
  });
  return (
    <>
      <Notice
        icon={Archive}
        tone="warning"
        title={t('members.detail.archived.title')}
        message={t('members.detail.archived.message', {
          date: formatLongDate(purgeAt),
        })}
      />
      <Button
        icon={ArchiveRestore}
        label={t('members.detail.archived.restore')}
        isBusy={isRestoring}
        onPress={runRestore}
      />
    </>
  );
};
