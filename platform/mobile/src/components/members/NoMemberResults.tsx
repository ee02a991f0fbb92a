import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconCircle } from '../ui';

export const NoMemberResults = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconCircle icon={Search} size={64} />}
      title={t('members.noResults.title')}
      message={t('members.noResults.message')}
    />
  );
};
