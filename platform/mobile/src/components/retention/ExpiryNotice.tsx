import { useNavigation } from '@react-navigation/native';
import { listExpiringMembers } from '@withal/core/retention';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';
import { useRetentionQuery } from './useRetentionQuery';

/** Warns that archived members will soon be purged. Null when none will be. */
export const ExpiryNotice = (): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: members = [] } = useRetentionQuery(listExpiringMembers);
  const [firstMember] = members;
  if (!firstMember) return null;

  return (
    <Notice
      icon={Hourglass}
      tone="warning"
      message={t('retention.notice.message', {
        count: members.length,
        name: firstMember.name,
        deadline: t('retention.notice.deadline', {
          count: firstMember.daysRemaining,
        }),
      })}
      action={{
        label: t('retention.notice.action'),
        onPress: () => navigation.navigate('RecentlyDeleted'),
      }}
    />
  );
};
