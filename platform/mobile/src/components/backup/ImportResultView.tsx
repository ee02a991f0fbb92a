import { StackActions, useNavigation } from '@react-navigation/native';
import type {
  ImportMode,
  ImportPreview,
  ImportResult,
} from '@withal/core/backup';
import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAndroidBack } from '../../hooks';
import { ScrollScreen } from '../layout';
import { Button, Notice } from '../ui';
import { describeMergeResult } from './describeMerge';
import { RecordCountGrid } from './RecordCountGrid';
import { StatusMessage } from './StatusMessage';

type ImportResultViewProps = PropsWithChildren<{
  preview: ImportPreview;
  mode: ImportMode;
  result: ImportResult;
}>;

/** Its children are notices, which come before the other details. */
export const ImportResultView = ({
  preview,
  mode,
  result,
  children,
}: ImportResultViewProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasKeptLocalData = mode === 'merge' && preview.hasLocalData;
  const openHome = (): void =>
    navigation.dispatch(StackActions.popTo('Main', { screen: 'Home' }));

  // The previous screen is a step of the finished import, so every exit is Home.
  useAndroidBack(openHome);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);

  return (
    <ScrollScreen
      footer={<Button label={t('common.done')} onPress={openHome} />}
    >
      <StatusMessage
        icon={Check}
        tone="success"
        title={t('backup.result.title')}
        message={
          hasKeptLocalData
            ? describeMergeResult(result)
            : t('backup.result.message')
        }
      >
        {children}
        {!hasKeptLocalData && <RecordCountGrid counts={preview.counts} />}
        {result.hasSafetyCopy && (
          <Notice
            icon={ShieldCheck}
            title={t('backup.result.safetyCopyTitle')}
            message={t('backup.result.safetyCopyMessage')}
          />
        )}
      </StatusMessage>
    </ScrollScreen>
  );
};
