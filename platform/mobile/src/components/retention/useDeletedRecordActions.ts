import { deleteGroupPermanently, restoreGroup } from '@withal/core/groups';
import { deleteMemberPermanently, restoreMember } from '@withal/core/members';
import { deleteNotePermanently, restoreNote } from '@withal/core/notes';
import {
  deleteSessionPermanently,
  restoreSession,
} from '@withal/core/sessions';
import { t } from 'i18next';
import { useMutation } from '../../hooks';
import { confirmAction } from '../../lib/dialogs';
import { showToast } from '../../lib/toasts';
import type { DeletedRecord } from './deletedRecords';

const RESTORE_MUTATIONS = {
  members: restoreMember,
  groups: restoreGroup,
  sessions: restoreSession,
  notes: restoreNote,
};

const DELETE_MUTATIONS = {
  members: deleteMemberPermanently,
  groups: deleteGroupPermanently,
  sessions: deleteSessionPermanently,
  notes: deleteNotePermanently,
};

type DeletedRecordActions = {
  restoreRecord: (record: DeletedRecord) => void;
  /** Deletes the record permanently, once the user has confirmed. */
  requestDeletion: (record: DeletedRecord) => void;
};

export const useDeletedRecordActions = (): DeletedRecordActions => {
  const [restoreRecord] = useMutation(
    async (context, { kind, id, name }: DeletedRecord) => {
      await RESTORE_MUTATIONS[kind](context, id);
      showToast({ message: t(`retention.${kind}.restored`, { name }) });
    },
  );
  const [deleteRecord] = useMutation(
    async (context, { kind, id }: DeletedRecord) => {
      await DELETE_MUTATIONS[kind](context, id);
      showToast({ message: t('retention.deleted') });
    },
  );

  const requestDeletion = async (record: DeletedRecord): Promise<void> => {
    const { kind, name } = record;
    const isConfirmed = await confirmAction({
      title: t(`retention.${kind}.confirmTitle`, { name }),
      message: t(`retention.${kind}.confirmMessage`, { name }),
      confirmLabel: t('retention.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRecord(record);
  };

  return { restoreRecord, requestDeletion };
};
