import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EmptyState, IconCircle } from '../ui';

type NoSessionsProps = { color: string };

export const NoSessions = ({ color }: NoSessionsProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <View className="grow px-5 pb-24">
        <EmptyState
          illustration={<IconCircle icon={Clock} size={80} color={color} />}
          title={t('sessions.empty.title')}
          message={t('sessions.empty.message')}
        />
      </View>
    </ScrollView>
  );
};
