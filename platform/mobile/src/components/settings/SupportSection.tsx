import { t } from 'i18next';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { showToast } from '../../lib/toasts';
import { Icon, ListRow, ListSection } from '../ui';
import type { SupportResource } from './supportResources';

const openResource = ({ type, address }: SupportResource): Promise<void> => {
  const url =
    type === 'phone'
      ? `tel:${address.replaceAll(' ', '')}`
      : `https://${address}`;
  return Linking.openURL(url).catch(() =>
    showToast({ message: t('support.linkFailed', { address }), isError: true }),
  );
};

type SupportSectionProps = { title: string; resources: SupportResource[] };

export const SupportSection = ({
  title,
  resources,
}: SupportSectionProps): ReactElement => (
  <ListSection title={title}>
    {resources.map((resource) => {
      const isPhone = resource.type === 'phone';
      const description = t(`support.resources.${resource.name}.description`);
      return (
        <ListRow
          key={resource.name}
          title={t(`support.resources.${resource.name}.title`)}
          description={
            isPhone ? description : `${description}\n${resource.address}`
          }
          value={isPhone ? resource.address : undefined}
          trailing={<Icon icon={isPhone ? Phone : ExternalLink} size={18} />}
          onPress={() => openResource(resource)}
        />
      );
    })}
  </ListSection>
);
