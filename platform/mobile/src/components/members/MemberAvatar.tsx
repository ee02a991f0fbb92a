import type { MemberOverview } from '@withal/common';
import { resolveAvatarPath } from '@withal/core/members';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks';
import { Avatar } from '../ui';

type MemberAvatarProps = {
  member: Pick<MemberOverview, 'name' | 'color' | 'emoji' | 'avatarPath'>;
  size: number;
};

export const MemberAvatar = ({
  member: { name, color, emoji, avatarPath },
  size,
}: MemberAvatarProps): ReactElement => {
  const { fileStore } = useServices();
  const imageUri =
    avatarPath &&
    fileStore.getFileUri(resolveAvatarPath(fileStore, avatarPath));
  return (
    <Avatar
      name={name}
      color={color}
      emoji={emoji}
      imageUri={imageUri}
      size={size}
    />
  );
};
