import { useNavigation } from '@react-navigation/native';
import type { MemberOverview } from '@withal/common';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PAGE_MARGIN } from '../../theme';
import { Screen, StackHeader } from '../layout';
import { useBottomInset } from '../layout/useBottomInset';
import { Button, Text } from '../ui';
import { HeaderGradient } from './HeaderGradient';

// The scroll offset at which the profile's name leaves the viewport.
const NAME_HIDDEN_OFFSET = 140;

type MemberDetailLayoutProps = PropsWithChildren<{ member: MemberOverview }>;

/** Scrolling past the profile hides the gradient and shows the name in the header. */
export const MemberDetailLayout = ({
  member,
  children,
}: MemberDetailLayoutProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset() + PAGE_MARGIN;
  const [isNameHidden, setIsNameHidden] = useState(false);
  return (
    <Screen>
      <HeaderGradient color={member.color} isVisible={!isNameHidden} />
      <View className="justify-center">
        <StackHeader>
          {member.archivedAt === null && (
            <Button
              label={t('common.edit')}
              variant="outline"
              size="small"
              onPress={() =>
                navigation.navigate('MemberEditor', { memberId: member.id })
              }
            />
          )}
        </StackHeader>
        {/* StackHeader's title can wrap, which would resize the header mid-scroll. */}
        {isNameHidden && (
          <Text
            aria-hidden
            variant="title"
            numberOfLines={1}
            className="absolute left-[76px] right-[104px]"
          >
            {member.name}
          </Text>
        )}
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)
        }
      >
        <View className="gap-3 px-5" style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
};
