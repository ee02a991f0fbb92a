import { formatRecoveryCode, splitRecoveryCode } from '@withal/core/cloud';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { cn } from '../../lib/cn';
import { Text } from '../ui';
import { CredentialCard } from './CredentialCard';

// In narrower columns a group would wrap, which obscures the reading order.
const MIN_TWO_COLUMN_WIDTH = 320;

const formatGroup = (group: string): string =>
  `${group.slice(0, 4)} ${group.slice(4)}`;

type RecoveryCodeCardProps = { keyHex: string };

export const RecoveryCodeCard = ({
  keyHex,
}: RecoveryCodeCardProps): ReactElement => {
  const { t } = useTranslation();
  const { width, fontScale, isCompact } = useLayoutMetrics();
  const isSingleColumn = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  const isNarrowColumn = isCompact && !isSingleColumn;
  return (
    <CredentialCard
      credential="recoveryCode"
      clipboardText={formatRecoveryCode(keyHex)}
    >
      <View className="flex-row flex-wrap gap-2">
        {splitRecoveryCode(keyHex).map((group, index) => (
          <View
            key={index}
            accessible
            role="group"
            // Spaces make a screen reader spell the group.
            aria-label={t('cloud.recoveryCode.group', {
              groupNumber: index + 1,
              characters: [...group].join(' '),
            })}
            className={cn(
              'grow flex-row items-center rounded-field bg-muted py-2.5',
              isSingleColumn ? 'w-full' : 'w-2/5',
              isNarrowColumn ? 'gap-1.5 px-2' : 'gap-3 px-3',
            )}
          >
            <Text variant="axis" style={{ fontVariant: ['tabular-nums'] }}>
              {index + 1}
            </Text>
            <Text
              variant={isCompact ? 'label' : 'body'}
              className="shrink font-semibold tracking-[0.8px]"
              style={{ fontVariant: ['tabular-nums'] }}
            >
              {formatGroup(group)}
            </Text>
          </View>
        ))}
      </View>
    </CredentialCard>
  );
};
