import type { SessionTimes } from '@withal/core/sessions';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormatter, useDateTimePicker } from '../../hooks';
import { Button, Icon, Text } from '../ui';

const FIELD_ICONS = { startAt: LogIn, endAt: LogOut };

type SessionTimeRowProps = {
  field: keyof SessionTimes;
  time: number;
  onChange: (field: keyof SessionTimes, time: number) => void;
};

export const SessionTimeRow = ({
  field,
  time,
  onChange,
}: SessionTimeRowProps): ReactElement => {
  const { t } = useTranslation();
  const pickDateTime = useDateTimePicker();
  const label = t(`sessions.editor.${field}`);
  const formattedTime = useDateFormatter().formatDayAndTime(time);

  const pickTime = async (): Promise<void> => {
    const pickedTime = await pickDateTime({
      title: label,
      mode: 'datetime',
      value: time,
    });
    if (pickedTime !== null) onChange(field, pickedTime);
  };

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 py-2">
      <View className="min-h-11 flex-row items-center gap-3">
        <Icon icon={FIELD_ICONS[field]} />
        <Text>{label}</Text>
      </View>
      <Button
        label={formattedTime}
        accessibilityLabel={t('sessions.editor.timeLabel', {
          label,
          time: formattedTime,
        })}
        variant="outline"
        size="small"
        className="max-w-full"
        onPress={pickTime}
      />
    </View>
  );
};
