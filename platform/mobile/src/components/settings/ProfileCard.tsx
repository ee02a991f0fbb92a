import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLayoutMetrics, useProfile } from '../../hooks';
import { Card, Icon, Logo, Text } from '../ui';

export const ProfileCard = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const { isLargeText } = useLayoutMetrics();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ProfileEditor')}
      className="active:opacity-60"
    >
      <Card className="flex-row items-center gap-3">
        {!isLargeText && <Logo size={48} />}
        <View className="flex-1">
          <Text variant="title">{profile?.name}</Text>
          <Text variant="caption" numberOfLines={2}>
            {profile?.description ?? t('settings.profileHint')}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} token="muted-foreground" />
      </Card>
    </Pressable>
  );
};
