import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormatter, useDateTimePicker } from '../../hooks';
import { Chip, Icon, Text } from '../ui';

type NoteTimeFieldProps = { value: number; onChange: (at: number) => void };

export const NoteTimeField = ({
  value,
  onChange,
}: NoteTimeFieldProps): ReactElement => {
  const { t } = useTranslation();
  const pickDateTime = useDateTimePicker();
  const time = useDateFormatter().formatDayAndTime(value);
  const title = t('notes.editor.when');

  const changeTime = async (): Promise<void> => {
    const at = await pickDateTime({ title, mode: 'datetime', value });
    if (at !== null) onChange(at);
  };

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-2">
      <View className="min-h-11 flex-row items-center gap-3">
        <Icon icon={CalendarClock} />
        <Text>{title}</Text>
      </View>
      <Chip
        label={time}
        accessibilityLabel={t('notes.editor.whenLabel', { time })}
        onPress={changeTime}
      />
    </View>
  );
};
