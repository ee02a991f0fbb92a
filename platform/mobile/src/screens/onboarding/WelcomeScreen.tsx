import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '../../components/layout';
import { SafetyNotice } from '../../components/settings/SafetyNotice';
import { Button, Logo, Text } from '../../components/ui';

export const WelcomeScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <>
      <Button
        label={t('onboarding.startFresh')}
        onPress={() => navigation.navigate('ProfileSetup')}
      />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <View className="grow items-center justify-center gap-2 pb-3">
        <Logo size={124} />
        <Text role="heading" variant="hero">
          {t('onboarding.appName')}
        </Text>
        <Text className="text-center text-muted-foreground">
          {t('onboarding.tagline')}
        </Text>
      </View>
      <SafetyNotice />
    </ScrollScreen>
  );
};
