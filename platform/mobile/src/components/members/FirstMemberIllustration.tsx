import { PALETTE } from '@withal/common';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { Avatar, CircleCluster, IconCircle } from '../ui';

export const FirstMemberIllustration = (): ReactElement => (
  <CircleCluster
    left={<Avatar name="" emoji="🌿" color={PALETTE.teal} size={72} />}
    center={<IconCircle icon={UserRoundPlus} color={PALETTE.amber} size={94} />}
    right={<Avatar name="" emoji="🌙" color={PALETTE.indigo} size={72} />}
  />
);
