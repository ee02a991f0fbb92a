import Copy from 'lucide-react-native/icons/copy';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks';
import { showToast } from '../../lib/toasts';
import { Card, Icon, PressableScale, Text } from '../ui';

type CredentialCardProps = PropsWithChildren<{
  credential: 'backupId' | 'recoveryCode';
  clipboardText: string;
}>;

/** A labelled card with a Copy button. Its children display the value. */
export const CredentialCard = ({
  credential,
  clipboardText,
  children,
}: CredentialCardProps): ReactElement => {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const copyCredential = (): void => {
    clipboard.copyText(clipboardText);
    showToast({ message: t(`cloud.${credential}.copied`) });
  };
  return (
    <Card className="pt-1">
      <View className="-mr-3 flex-row items-center">
        <Text variant="label" className="flex-1 text-muted-foreground">
          {t(`cloud.${credential}.label`)}
        </Text>
        <PressableScale
          aria-label={t(`cloud.${credential}.copy`)}
          onPress={copyCredential}
          className="size-11 items-center justify-center"
        >
          <Icon icon={Copy} size={18} token="muted-foreground" />
        </PressableScale>
      </View>
      {children}
    </Card>
  );
};
