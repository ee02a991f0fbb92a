import { PALETTE } from '@withal/common';
import { clearAllData } from '@withal/core/launch';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CloudCopyNotice } from '../../components/cloud/CloudCopyNotice';
import { PageIntro, ScrollScreen, StackHeader } from '../../components/layout';
import type { ScreenProps } from '../../components/navigation/types';
import {
  Button,
  IconCircle,
  ListRow,
  ListSection,
  TextField,
} from '../../components/ui';
import { useMutation, useRestartApp } from '../../hooks';
import { showDialog } from '../../lib/dialogs';

export const ClearAllScreen = ({
  navigation,
}: ScreenProps<'ClearAll'>): ReactElement => {
  const { t } = useTranslation();
  const restartApp = useRestartApp();
  const [typedText, setTypedText] = useState('');
  const isConfirmed =
    typedText.trim().toUpperCase() === t('settings.clearAll.keyword');

  const [clearData, isClearing] = useMutation(async (context) => {
    try {
      await clearAllData(context);
    } catch {
      await showDialog({
        title: t('settings.clearAll.failed.title'),
        message: t('settings.clearAll.failed.message'),
        actions: [],
        cancelLabel: t('common.close'),
      });
    }
    restartApp();
  });

  const footer = (
    <Button
      label={t('settings.clearAll.action')}
      variant="destructive"
      isDisabled={!isConfirmed}
      isBusy={isClearing}
      onPress={clearData}
    />
  );
  return (
    <ScrollScreen header={<StackHeader exit="close" />} footer={footer}>
      <IconCircle icon={Trash} size={64} color={PALETTE.coral} />
      <PageIntro
        title={t('settings.clearAll.title')}
        message={t('settings.clearAll.message')}
      />
      <CloudCopyNotice />
      <ListSection>
        <ListRow
          icon={Share}
          title={t('settings.clearAll.exportFirst')}
          onPress={() => navigation.navigate('ExportBackup')}
        />
      </ListSection>
      <TextField
        label={t('settings.clearAll.prompt')}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        className="pt-2"
      />
    </ScrollScreen>
  );
};
