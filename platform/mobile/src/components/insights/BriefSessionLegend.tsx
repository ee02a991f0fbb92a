import { BRIEF_SESSION_MS, SECOND_MS } from '@withal/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui';

type BriefSessionLegendProps = { count: number };

/** Explains the hollow markers of the switches chart. */
export const BriefSessionLegend = ({
  count,
}: BriefSessionLegendProps): ReactElement => {
  const { t } = useTranslation();
  const seconds = BRIEF_SESSION_MS / SECOND_MS;
  return (
    <View
      accessible
      role="group"
      aria-label={t('insights.switches.briefLabel', { count, seconds })}
      className="shrink flex-row items-center gap-1.5 py-0.5"
    >
      <View className="size-[9px] rounded-full border-2 border-foreground" />
      <Text variant="caption" className="shrink">
        {t('insights.switches.brief', { count, seconds })}
      </Text>
    </View>
  );
};
