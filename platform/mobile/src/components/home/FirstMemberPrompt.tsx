import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FirstMemberIllustration } from '../members/FirstMemberIllustration';
import { Button, EmptyState } from '../ui';
import { HomeNotices } from './HomeNotices';

export const FirstMemberPrompt = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <View className="grow gap-3 px-5 pb-16">
        <HomeNotices />
        <EmptyState
          illustration={<FirstMemberIllustration />}
          title={t('home.empty.title')}
          message={t('home.empty.message')}
        >
          <Button
            label={t('home.empty.action')}
            onPress={() => navigation.navigate('MemberEditor', {})}
          />
        </EmptyState>
      </View>
    </ScrollView>
  );
};
