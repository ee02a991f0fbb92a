import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';

export const TimelineScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Timeline')} />
    </Screen>
  );
};
