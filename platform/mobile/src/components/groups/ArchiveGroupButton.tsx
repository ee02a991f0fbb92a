import type { Group } from '@withal/common';
import { getPurgeAt } from '@withal/core/database';
import { archiveGroup, restoreGroup } from '@withal/core/groups';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter, useMutation } from '../../hooks';
import { confirmAction } from '../../lib/dialogs';
import { showToast } from '../../lib/toasts';
import { Button } from '../ui';

type ArchiveGroupButtonProps = {
  group: Group;
  hasUnsavedChanges: boolean;
  onArchived: () => void;
};

export const ArchiveGroupButton = ({
  group: { id, name },
  hasUnsavedChanges,
  onArchived,
}: ArchiveGroupButtonProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormatter();

  const confirmArchive = (purgeAt: number): Promise<boolean> => {
    const paragraphs: string[] = [
      t('groups.archive.message', { date: formatLongDate(purgeAt) }),
    ];
    if (hasUnsavedChanges) paragraphs.push(t('members.archive.unsavedChanges'));
    return confirmAction({
      title: t('members.archive.title', { name }),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('members.archive.action'),
      isDestructive: true,
    });
  };

  const [undoArchive] = useMutation((context) => restoreGroup(context, id));
  const [requestArchive] = useMutation(async (context) => {
    if (!(await confirmArchive(getPurgeAt(context.clock.getTime())))) return;
    await archiveGroup(context, id);
    onArchived();
    showToast({
      message: t('members.archive.done', { name }),
      onUndo: undoArchive,
    });
  });

  return (
    <Button
      icon={Archive}
      label={t('members.archive.action')}
      variant="destructiveOutline"
      onPress={requestArchive}
    />
  );
};
