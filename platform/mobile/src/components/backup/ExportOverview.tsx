import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LockOpen from 'lucide-react-native/icons/lock-open';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection, Notice, Text } from '../ui';

export const ExportOverview = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <Text className="text-muted-foreground">{t('backup.export.intro')}</Text>
      <ListSection title={t('backup.export.contents.title')}>
        <ListRow
          icon={UsersRound}
          title={t('backup.export.contents.members')}
          description={t('backup.export.contents.membersDetail')}
        />
        <ListRow
          icon={NotebookText}
          title={t('backup.export.contents.history')}
          description={t('backup.export.contents.historyDetail')}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('backup.export.contents.deleted')}
          description={t('backup.export.contents.deletedDetail')}
        />
      </ListSection>
      <Text variant="caption" className="px-1 pb-1">
        {t('backup.export.volumesHint')}
      </Text>
      <Notice
        icon={LockOpen}
        tone="warning"
        title={t('backup.export.notEncryptedTitle')}
        message={t('backup.export.notEncryptedMessage')}
      />
    </>
  );
};
