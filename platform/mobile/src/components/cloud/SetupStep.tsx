import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { PageIntro, ScrollScreen, StackHeader } from '../layout';
import { Text } from '../ui';

const STEP_COUNT = 3;

type SetupStepProps = PropsWithChildren<{
  stepNumber: number;
  title: string;
  message: string;
  footer: ReactNode;
}>;

export const SetupStep = ({
  stepNumber,
  title,
  message,
  footer,
  children,
}: SetupStepProps): ReactElement => {
  const { t } = useTranslation();
  useAnnouncement(title);
  const header = (
    <StackHeader title={t('cloud.title')}>
      <Text variant="label" className="text-muted-foreground">
        {t('cloud.setup.step', { stepNumber, stepCount: STEP_COUNT })}
      </Text>
    </StackHeader>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <PageIntro title={title} message={message} />
      {children}
    </ScrollScreen>
  );
};
