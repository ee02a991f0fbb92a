import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../layout';

export const ImportHeader = (): ReactElement => {
  const { t } = useTranslation();
  return <StackHeader title={t('backup.preview.title')} exit="close" />;
};
