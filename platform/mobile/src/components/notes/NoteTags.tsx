import type { MemberOverview } from '@withal/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '../ui';

const MAX_VISIBLE_TAGS = 3;

type NoteTagsProps = { members: MemberOverview[] };

export const NoteTags = ({ members }: NoteTagsProps): ReactElement => {
  const { t } = useTranslation();
  const hiddenCount = members.length - MAX_VISIBLE_TAGS;
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-1.5">
      {members.slice(0, MAX_VISIBLE_TAGS).map(({ id, name, color }) => (
        <Badge key={id} label={name} color={color} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" className="font-medium">
          {t('notes.moreTags', { count: hiddenCount })}
        </Text>
      )}
    </View>
  );
};
