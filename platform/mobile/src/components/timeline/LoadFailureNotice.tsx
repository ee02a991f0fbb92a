import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { invalidateQueries } from '../../stores/revisionStore';
import { Notice } from '../ui';

/** Shown above entries that a failed query has left incomplete or outdated. */
export const LoadFailureNotice = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="px-5 py-2">
      <Notice
        icon={CircleAlert}
        tone="error"
        message={t('timeline.pageFailed')}
        action={{ label: t('common.retry'), onPress: invalidateQueries }}
      />
    </View>
  );
};
