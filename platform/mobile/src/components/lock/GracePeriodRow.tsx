import { LOCK_GRACE_PERIODS_SEC } from '@withal/common';
import { updateLockGracePeriod, type LockSettings } from '@withal/core/lock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../../hooks';
import { showMenu } from '../../lib/dialogs';
import { loadLockSettings } from '../../stores/lockStore';
import { ListRow } from '../ui';
import { reportAuthenticationFailure } from './reportAuthenticationFailure';

type GracePeriodSec = LockSettings['lockGraceSec'];

type GracePeriodRowProps = { lockGraceSec: GracePeriodSec };

export const GracePeriodRow = ({
  lockGraceSec,
}: GracePeriodRowProps): ReactElement => {
  const { t } = useTranslation();
  const [saveGracePeriod] = useMutation(
    async (context, gracePeriodSec: GracePeriodSec) => {
      const result = await updateLockGracePeriod(
        context,
        gracePeriodSec,
        t('lock.prompts.confirm'),
      );
      reportAuthenticationFailure(result);
      await loadLockSettings(context.database);
    },
  );

  const selectGracePeriod = async (): Promise<void> => {
    const selection = await showMenu({
      title: t('lock.settings.lockAfter'),
      message: t('lock.settings.lockAfterMessage'),
      items: LOCK_GRACE_PERIODS_SEC.map((value) => ({
        value,
        label: t(`lock.settings.gracePeriods.${value}`),
      })),
      selectedValue: lockGraceSec,
    });
    if (selection !== null && selection !== lockGraceSec)
      await saveGracePeriod(selection);
  };

  return (
    <ListRow
      icon={Timer}
      title={t('lock.settings.lockAfter')}
      value={t(`lock.settings.gracePeriods.${lockGraceSec}`)}
      onPress={selectGracePeriod}
    />
  );
};
