import { getCloudStatus } from '@withal/core/cloud';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CloudIntroduction } from '../../components/cloud/CloudIntroduction';
import { CloudOverview } from '../../components/cloud/CloudOverview';
import { MissingKeyForm } from '../../components/cloud/MissingKeyForm';
import { Screen, StackHeader } from '../../components/layout';
import { QueryFallback } from '../../components/ui';
import { useCoreContext, useQuery } from '../../hooks';

export const CloudSaveScreen = (): ReactElement => {
  const { t } = useTranslation();
  const context = useCoreContext();
  const { data: cloudSave, hasError } = useQuery(
    useCallback(() => getCloudStatus(context), [context]),
  );

  if (!cloudSave) {
    return (
      <Screen>
        <StackHeader title={t('cloud.title')} />
        <QueryFallback hasError={hasError} />
      </Screen>
    );
  }
  switch (cloudSave.status) {
    case 'off':
      return <CloudIntroduction />;
    case 'on':
      return <CloudOverview settings={cloudSave.settings} />;
    case 'keyMissing':
      return <MissingKeyForm settings={cloudSave.settings} />;
  }
};
