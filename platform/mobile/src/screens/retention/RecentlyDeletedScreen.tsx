import { RETENTION_DAYS } from '@withal/common';
import { listRecentlyDeleted } from '@withal/core/retention';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Screen,
  ScreenList,
  ScrollScreen,
  StackHeader,
} from '../../components/layout';
import { DeletedRecordCard } from '../../components/retention/DeletedRecordCard';
import { toDeletedRecords } from '../../components/retention/deletedRecords';
import { useDeletedRecordActions } from '../../components/retention/useDeletedRecordActions';
import { useRetentionQuery } from '../../components/retention/useRetentionQuery';
import {
  EmptyState,
  IconCircle,
  QueryFallback,
  Text,
} from '../../components/ui';
import { useDateFormatter, useMembers } from '../../hooks';

export const RecentlyDeletedScreen = (): ReactElement => {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const deletedQuery = useRetentionQuery(listRecentlyDeleted);
  const membersQuery = useMembers();
  const { restoreRecord, requestDeletion } = useDeletedRecordActions();
  const records = useMemo(
    () =>
      deletedQuery.data &&
      membersQuery.data &&
      toDeletedRecords(
        deletedQuery.data,
        membersQuery.data.membersById,
        formatter,
      ),
    [deletedQuery.data, formatter, membersQuery.data],
  );
  const hasError = deletedQuery.hasError || membersQuery.hasError;
  const header = <StackHeader title={t('retention.title')} />;

  if (!records || hasError)
    return (
      <ScrollScreen header={header}>
        <QueryFallback hasError={hasError} />
      </ScrollScreen>
    );
  if (records.length === 0)
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration={<IconCircle icon={ArchiveRestore} size={80} />}
          title={t('retention.empty.title')}
          message={t('retention.empty.message', { days: RETENTION_DAYS })}
        />
      </ScrollScreen>
    );
  return (
    <Screen>
      {header}
      <ScreenList
        data={records}
        keyExtractor={({ kind, id }) => `${kind}:${id}`}
        getItemType={({ kind }) => kind}
        ListHeaderComponent={
          <Text className="pt-1 text-muted-foreground">
            {t('retention.intro', { days: RETENTION_DAYS })}
          </Text>
        }
        renderItem={({ item: record, index }) => (
          <View className="gap-2 pt-3">
            {record.kind !== records[index - 1]?.kind && (
              <Text
                role="heading"
                variant="label"
                className="pt-2 text-muted-foreground"
              >
                {t(`retention.${record.kind}.heading`)}
              </Text>
            )}
            <DeletedRecordCard
              record={record}
              onRestore={() => restoreRecord(record)}
              onDelete={() => requestDeletion(record)}
            />
          </View>
        )}
      />
    </Screen>
  );
};
