import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';

export const MembersScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Members')} />
    </Screen>
  );
};
