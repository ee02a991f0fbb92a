import { useNavigation } from '@react-navigation/native';
import { PALETTE } from '@withal/common';
import Cloud from 'lucide-react-native/icons/cloud';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pointer from 'lucide-react-native/icons/pointer';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen, StackHeader } from '../layout';
import { Button, EmptyState, IconCircle, ListRow, ListSection } from '../ui';

const FEATURES = [
  { name: 'encrypted', icon: LockKeyhole },
  { name: 'anonymous', icon: KeyRound },
  { name: 'manual', icon: Pointer },
] as const;

/** The Cloud Save screen while Cloud Save is off. */
export const CloudIntroduction = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const illustration = (
    <View className="flex-row items-center gap-3">
      <IconCircle icon={Smartphone} size={56} color={PALETTE.teal} />
      <IconCircle icon={Cloud} size={96} color={PALETTE.sky} />
      <IconCircle icon={KeyRound} size={56} color={PALETTE.amber} />
    </View>
  );
  const footer = (
    <>
      <Button
        label={t('cloud.intro.setUp')}
        onPress={() => navigation.navigate('CloudSetup')}
      />
      <Button
        label={t('cloud.intro.restore')}
        variant="outline"
        onPress={() => navigation.navigate('CloudRestore')}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<StackHeader title={t('cloud.title')} />}
      footer={footer}
    >
      <EmptyState
        illustration={illustration}
        title={t('cloud.intro.title')}
        message={t('cloud.intro.message')}
      />
      <ListSection>
        {FEATURES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`cloud.intro.${name}.title`)}
            description={t(`cloud.intro.${name}.message`)}
          />
        ))}
      </ListSection>
    </ScrollScreen>
  );
};
