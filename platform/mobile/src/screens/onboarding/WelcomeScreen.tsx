import { useNavigation } from '@react-navigation/native';
import { loadDemoData } from '@withal/core/demo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBackupImport } from '../../components/backup';
import { ScrollScreen } from '../../components/layout';
import { SafetyNotice } from '../../components/settings/SafetyNotice';
import { Button, Logo, Text } from '../../components/ui';
import { useLayoutMetrics, useMutation } from '../../hooks';

export const WelcomeScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayoutMetrics();
  const startImport = useBackupImport();
  const [loadDemo, isLoadingDemo] = useMutation(loadDemoData);

  const footer = (
    <>
      <Button
        label={t('onboarding.startFresh')}
        isDisabled={isLoadingDemo}
        onPress={() => navigation.navigate('ProfileSetup')}
      />
      <Button
        label={t('onboarding.importBackup')}
        isDisabled={isLoadingDemo}
        variant="outline"
        onPress={startImport}
      />
      <Button
        label={t('onboarding.loadDemoData')}
        variant="outline"
        isBusy={isLoadingDemo}
        onPress={loadDemo}
      />
      <Button
        label={t('onboarding.restoreFromCloud')}
        isDisabled={isLoadingDemo}
        variant="ghost"
        size="small"
        className="-mb-2 -mt-1"
        onPress={() => navigation.navigate('CloudRestore')}
      />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <View className="grow items-center justify-center gap-2 pb-3">
        <Logo size={isCompact ? 72 : 124} />
        <Text role="heading" variant="hero">
          {t('onboarding.appName')}
        </Text>
        <Text className="text-center text-muted-foreground">
          {t('onboarding.tagline')}
        </Text>
        <Text variant="caption" className="text-center">
          {t('onboarding.phoneBackupHint')}
        </Text>
      </View>
      <SafetyNotice />
    </ScrollScreen>
  );
};
