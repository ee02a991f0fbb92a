import { PALETTE } from '@withal/common';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, IconCircle } from '../ui';

export const FirstMemberIllustration = (): ReactElement => (
  <View className="flex-row items-end">
    <Avatar name="" emoji="🌿" color={PALETTE.teal} size={72} />
    <View className="z-10 -mx-3 rounded-full bg-background p-1">
      <IconCircle icon={UserRoundPlus} color={PALETTE.amber} size={94} />
    </View>
    <Avatar name="" emoji="🌙" color={PALETTE.indigo} size={72} />
  </View>
);
