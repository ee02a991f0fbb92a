import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen, StackHeader } from '../../components/layout';
import {
  CRISIS_DIRECTORIES,
  CRISIS_LINES,
  PROFESSIONAL_DIRECTORIES,
} from '../../components/settings/supportResources';
import { SupportSection } from '../../components/settings/SupportSection';
import { Card, Notice, Text } from '../../components/ui';

export const SupportScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('support.title')} />}>
      <Notice
        tone="error"
        icon={Siren}
        title={t('support.emergency.title')}
        message={t('support.emergency.message')}
      />
      <Card className="gap-1.5">
        <Text role="heading" variant="title">
          {t('onboarding.noticeTitle')}
        </Text>
        <Text className="text-muted-foreground">{t('support.disclaimer')}</Text>
      </Card>
      <SupportSection
        title={t('support.crisisLines')}
        resources={CRISIS_LINES}
      />
      <SupportSection
        title={t('support.worldwide')}
        resources={CRISIS_DIRECTORIES}
      />
      <SupportSection
        title={t('support.professionals')}
        resources={PROFESSIONAL_DIRECTORIES}
      />
      <Text variant="caption" className="px-1">
        {t('support.professionalHint')}
      </Text>
    </ScrollScreen>
  );
};
