import { EXPIRY_NOTICE_DAYS } from '@withal/core/retention';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { cn } from '../../lib/cn';
import { MemberAvatar } from '../members/MemberAvatar';
import { Button, Card, IconCircle, Text } from '../ui';
import type { DeletedRecord } from './deletedRecords';

const AVATAR_SIZE = 46;

type DeletedRecordCardProps = {
  record: DeletedRecord;
  onRestore: () => void;
  onDelete: () => void;
};

export const DeletedRecordCard = ({
  record: { kind, title, name, detail, daysRemaining, member, color },
  onRestore,
  onDelete,
}: DeletedRecordCardProps): ReactElement => {
  const { t } = useTranslation();
  const { isCompact } = useLayoutMetrics();
  const isExpiring = daysRemaining <= EXPIRY_NOTICE_DAYS;
  return (
    <Card className="gap-2.5 pb-3.5">
      <View accessible className="flex-row items-center gap-3">
        {member ? (
          <MemberAvatar member={member} size={AVATAR_SIZE} />
        ) : (
          <IconCircle
            icon={kind === 'groups' ? UsersRound : NotebookText}
            size={AVATAR_SIZE}
            color={color}
          />
        )}
        <View className="flex-1">
          <Text numberOfLines={2} className="font-semibold">
            {title}
          </Text>
          <Text variant="caption">
            {detail}
            {isCompact ? '\n' : ' · '}
            <Text
              variant="caption"
              className={cn(isExpiring && 'text-destructive')}
            >
              {t('retention.daysRemaining', { count: daysRemaining })}
            </Text>
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">
        <Button
          label={t('retention.restore')}
          accessibilityLabel={t('retention.restoreLabel', { name })}
          icon={Undo2}
          variant="muted"
          size="small"
          className="grow"
          onPress={onRestore}
        />
        <Button
          label={t('retention.delete')}
          accessibilityLabel={t('retention.deleteLabel', { name })}
          variant="destructiveOutline"
          size="small"
          className="max-w-full grow"
          onPress={onDelete}
        />
      </View>
    </Card>
  );
};
