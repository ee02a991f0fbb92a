import { HOUR_MS, MINUTE_MS } from '@withal/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks';
import { formatDuration } from '../../lib/quantities';
import { PressableScale, Text } from '../ui';

const OFFSETS_MS = [15 * MINUTE_MS, HOUR_MS, 3 * HOUR_MS];

type StartShortcutsProps = { onSelect: (startAt: number) => void };

export const StartShortcuts = ({
  onSelect,
}: StartShortcutsProps): ReactElement => {
  const { t } = useTranslation();
  const { clock } = useServices();
  return (
    <View className="flex-row flex-wrap gap-x-2 pb-3">
      {OFFSETS_MS.map((offsetMs) => {
        const duration = formatDuration(offsetMs);
        return (
          <PressableScale
            key={offsetMs}
            aria-label={t('sessions.editor.shortcutLabel', { duration })}
            onPress={() => onSelect(clock.getTime() - offsetMs)}
            className="grow py-1"
          >
            <View className="min-h-9 items-center justify-center rounded-full bg-muted px-2.5 py-1">
              <Text variant="control" className="font-medium">
                {t('sessions.editor.shortcut', { duration })}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
};
