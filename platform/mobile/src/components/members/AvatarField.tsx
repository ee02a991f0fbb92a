import type { MemberInput } from '@withal/common';
import ImageIcon from 'lucide-react-native/icons/image';
import Smile from 'lucide-react-native/icons/smile';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { showMenu } from '../../lib/dialogs';
import { Avatar, Button, IconCircle } from '../ui';
import { EmojiPicker } from './EmojiPicker';
import { getPreviewColor } from './getPreviewColor';
import type { PhotoDraft } from './usePhotoDraft';

const AVATAR_SIZE = 84;

type AvatarFieldProps = { control: Control<MemberInput>; photo: PhotoDraft };

export const AvatarField = ({
  control,
  photo,
}: AvatarFieldProps): ReactElement => {
  const { t } = useTranslation();
  const [isEmojiPickerOpen, setIsEmojiPickerOpen] = useState(false);
  const [name, colorInput] = useWatch({ control, name: ['name', 'color'] });
  const { field: emojiField } = useController({ control, name: 'emoji' });
  const emoji = emojiField.value ?? null;
  const color = getPreviewColor(colorInput);
  const hasPhoto = photo.imageUri !== null;
  const isBlank = !hasPhoto && emoji === null && name.trim() === '';

  const openPhotoMenu = async (): Promise<void> => {
    const choice = await showMenu({
      title: t('members.photo.label'),
      items: [
        { value: 'pick', label: t('members.photo.replace'), icon: ImageIcon },
        { value: 'remove', label: t('members.photo.remove'), icon: Trash2 },
      ],
    });
    if (choice === 'pick') photo.pickPhoto();
    if (choice === 'remove') photo.removePhoto();
  };

  const toggleEmojiPicker = (): void => {
    Keyboard.dismiss();
    setIsEmojiPickerOpen(!isEmojiPickerOpen);
  };

  const selectEmoji = (selectedEmoji: string | null): void => {
    emojiField.onChange(selectedEmoji);
    toggleEmojiPicker();
  };

  return (
    <View className="gap-3 pb-1">
      <View className="flex-row items-center gap-4">
        {isBlank ? (
          <IconCircle icon={UserRound} color={color} size={AVATAR_SIZE} />
        ) : (
          <Avatar
            name={name}
            color={color}
            emoji={emoji}
            imageUri={photo.imageUri}
            size={AVATAR_SIZE}
          />
        )}
        <View className="flex-1 flex-row flex-wrap gap-x-2 gap-y-1">
          <Button
            icon={ImageIcon}
            label={t('members.photo.label')}
            variant="muted"
            size="small"
            isBusy={photo.isPicking}
            onPress={hasPhoto ? openPhotoMenu : photo.pickPhoto}
          />
          <Button
            icon={Smile}
            label={t('members.emoji.label')}
            variant={isEmojiPickerOpen ? 'primary' : 'muted'}
            size="small"
            onPress={toggleEmojiPicker}
          />
        </View>
      </View>
      {isEmojiPickerOpen && (
        <EmojiPicker
          value={emoji}
          color={color}
          isHiddenByPhoto={hasPhoto}
          onChange={selectEmoji}
        />
      )}
    </View>
  );
};
