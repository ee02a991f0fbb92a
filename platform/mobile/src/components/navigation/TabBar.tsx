import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { cn } from '../../lib/cn';
import { useTabBarStore } from '../../stores/tabBarStore';
import { Icon, Text } from '../ui';
import type { TabRoutes } from './types';

const TAB_ICONS = {
  Home: House,
  Members: UsersRound,
  Timeline: NotebookText,
  Insights: ChartNoAxesColumn,
};

// VoiceOver has no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const isVisible = useIsFocused();
  useEffect(() => useTabBarStore.setState({ isVisible }), [isVisible]);

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const selectTab = (): void => {
          // useScrollToTop listens for tabPress.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Pressable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={selectTab}
            className="flex-1 items-center gap-0.5 pt-2 active:opacity-60"
          >
            <View
              className={cn(
                'h-8 w-[58px] items-center justify-center rounded-full',
                isSelected ? 'bg-muted' : 'bg-card',
              )}
            >
              <Icon
                icon={TAB_ICONS[name]}
                size={22}
                token={isSelected ? 'foreground' : 'muted-foreground'}
              />
            </View>
            <Text
              variant="axis"
              numberOfLines={1}
              className={
                isSelected ? 'font-semibold text-foreground' : 'font-medium'
              }
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};
