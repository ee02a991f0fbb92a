import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Card, Icon, Text } from '../ui';

/** The whole card opens Support, since the link alone is too small to tap. */
export const SafetyNotice = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Support')}
      className="active:opacity-60"
    >
      <Card className="flex-row gap-3">
        <Icon icon={HeartHandshake} size={22} />
        <Text variant="label" className="flex-1 font-regular">
          <Text variant="label" className="font-semibold">
            {t('onboarding.noticeTitle')}
          </Text>{' '}
          {t('onboarding.notice')}{' '}
          <Text variant="label" className="font-semibold underline">
            {t('onboarding.findSupport')}
          </Text>
        </Text>
      </Card>
    </Pressable>
  );
};
