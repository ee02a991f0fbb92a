import { useNavigation } from '@react-navigation/native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen, StackHeader } from '../layout';
import { Button, EmptyState, IconCircle, QueryFallback } from '../ui';

type RecordFallbackProps = {
  exit?: 'back' | 'close';
  hasError?: boolean;
  isMissing?: boolean;
};

/** Replaces a screen whose record is loading, unreadable or deleted. */
export const RecordFallback = ({
  exit,
  hasError = false,
  isMissing = false,
}: RecordFallbackProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader exit={exit} />}>
      {isMissing ? (
        <EmptyState
          illustration={<IconCircle icon={CircleDashed} size={80} />}
          title={t('members.missing.title')}
          message={t('members.missing.message')}
        >
          <Button
            label={t('members.missing.action')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      ) : (
        <QueryFallback hasError={hasError} />
      )}
    </ScrollScreen>
  );
};
