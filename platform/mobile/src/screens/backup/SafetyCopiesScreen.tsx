import { PALETTE } from '@withal/common';
import {
  deleteSafetyCopy,
  listSafetyCopies,
  readSafetyCopy,
  type SafetyCopy,
} from '@withal/core/backup';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportPreview } from '../../components/backup';
import { formatRecordCounts } from '../../components/backup/formatRecordCounts';
import { SafetyCopyCard } from '../../components/backup/SafetyCopyCard';
import {
  Screen,
  ScreenList,
  ScrollScreen,
  StackHeader,
} from '../../components/layout';
import {
  EmptyState,
  IconCircle,
  QueryFallback,
  Text,
} from '../../components/ui';
import { useMutation, useQuery, useServices } from '../../hooks';
import { confirmAction } from '../../lib/dialogs';
import { showToast } from '../../lib/toasts';

export const SafetyCopiesScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const openImportPreview = useImportPreview();
  const { data: copies, hasError } = useQuery(
    useCallback(() => listSafetyCopies(fileStore), [fileStore]),
  );

  const restoreCopy = ({ id }: SafetyCopy): void =>
    openImportPreview({
      readBackup: (options) => readSafetyCopy(fileStore, id, options),
      // Merge would keep the records that the later import added.
      initialMode: 'replace',
    });

  const [deleteCopy] = useMutation(
    async (context, { id, counts }: SafetyCopy) => {
      const isConfirmed = await confirmAction({
        title: t('backup.safetyCopies.confirmTitle'),
        message: t('backup.safetyCopies.confirmMessage', {
          counts: formatRecordCounts(counts),
        }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteSafetyCopy(context, id);
      showToast({ message: t('backup.safetyCopies.deleted') });
    },
    {
      onError: () =>
        showToast({
          message: t('backup.safetyCopies.deleteFailed'),
          isError: true,
        }),
    },
  );

  const header = <StackHeader title={t('backup.safetyCopies.title')} />;
  if (!copies?.length)
    return (
      <ScrollScreen header={header}>
        {copies ? (
          <EmptyState
            illustration={
              <IconCircle icon={ShieldCheck} size={80} color={PALETTE.teal} />
            }
            title={t('backup.safetyCopies.emptyTitle')}
            message={t('backup.safetyCopies.emptyMessage')}
          />
        ) : (
          <QueryFallback hasError={hasError} />
        )}
      </ScrollScreen>
    );
  return (
    <Screen>
      {header}
      <ScreenList
        data={copies}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Text className="py-1 text-muted-foreground">
            {t('backup.safetyCopies.intro')}
          </Text>
        }
        renderItem={({ item: copy }) => (
          <SafetyCopyCard
            copy={copy}
            onRestore={() => restoreCopy(copy)}
            onDelete={() => deleteCopy(copy)}
          />
        )}
      />
    </Screen>
  );
};
