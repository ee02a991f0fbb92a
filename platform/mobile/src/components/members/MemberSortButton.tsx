import type { MemberSortOrder } from '@withal/core/members';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '../../lib/dialogs';
import { useMemberListStore } from '../../stores/memberListStore';
import { IconButton } from '../ui';

export const MemberSortButton = (): ReactElement => {
  const { t } = useTranslation();

  const chooseSortOrder = async (): Promise<void> => {
    const sortOrder = await showMenu<MemberSortOrder>({
      title: t('members.list.sort.title'),
      items: [
        {
          value: 'name',
          label: t('members.list.sort.name'),
          icon: ArrowDownAZ,
        },
        {
          value: 'lastFronted',
          label: t('members.list.sort.lastFronted'),
          icon: Clock,
        },
      ],
      selectedValue: useMemberListStore.getState().sortOrder,
    });
    if (sortOrder) useMemberListStore.setState({ sortOrder });
  };

  return (
    <IconButton
      icon={ArrowDownUp}
      label={t('members.list.sort.title')}
      onPress={chooseSortOrder}
    />
  );
};
