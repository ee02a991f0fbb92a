import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateQueries } from '../../stores/revisionStore';
import { Notice } from './Notice';

type RetryNoticeProps = { message: string };

/** Reports a failed query on a screen that still has other content. */
export const RetryNotice = ({ message }: RetryNoticeProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Notice
      icon={CircleAlert}
      tone="error"
      message={message}
      action={{ label: t('common.retry'), onPress: invalidateQueries }}
    />
  );
};
