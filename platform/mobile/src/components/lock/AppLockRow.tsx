import { disableAppLock, enableAppLock } from '@withal/core/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../../hooks';
import { loadLockSettings } from '../../stores/lockStore';
import { ListRow, Switch } from '../ui';
import { reportAuthenticationFailure } from './reportAuthenticationFailure';
import { useIsPasscodeMissing } from './useIsPasscodeMissing';

type AppLockRowProps = { isOn: boolean };

export const AppLockRow = ({ isOn }: AppLockRowProps): ReactElement => {
  const { t } = useTranslation();
  const isPasscodeMissing = useIsPasscodeMissing();

  const [enableLock] = useMutation(async (context) => {
    const result = await enableAppLock(context, t('lock.prompts.enable'));
    reportAuthenticationFailure(result);
    await loadLockSettings(context.database);
  });
  const [disableLock] = useMutation(async (context) => {
    const result = await disableAppLock(context, t('lock.prompts.disable'));
    // 'noPasscode' also turns the lock off.
    if (result !== 'noPasscode') reportAuthenticationFailure(result);
    await loadLockSettings(context.database);
  });

  return (
    <ListRow
      icon={ScanFace}
      title={t('lock.settings.appLock')}
      description={
        isPasscodeMissing ? t('lock.settings.needsPasscode') : undefined
      }
      trailing={
        <Switch
          label={t('lock.settings.appLock')}
          isOn={isOn}
          isDisabled={isPasscodeMissing && !isOn}
          onChange={isOn ? disableLock : enableLock}
        />
      }
    />
  );
};
