import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';

export const InsightsScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Insights')} />
    </Screen>
  );
};
