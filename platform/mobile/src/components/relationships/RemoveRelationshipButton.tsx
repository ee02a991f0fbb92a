import { deleteRelationship } from '@withal/core/relationships';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../../hooks';
import { confirmAction } from '../../lib/dialogs';
import { Button } from '../ui';

type RemoveRelationshipButtonProps = {
  relationshipId: string;
  onRemoved: () => void;
};

export const RemoveRelationshipButton = ({
  relationshipId,
  onRemoved,
}: RemoveRelationshipButtonProps): ReactElement => {
  const { t } = useTranslation();
  const [requestRemoval] = useMutation(async (context) => {
    const isConfirmed = await confirmAction({
      title: t('relationships.remove.title'),
      message: t('relationships.remove.message'),
      confirmLabel: t('relationships.remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRelationship(context, relationshipId);
    onRemoved();
  });
  return (
    <Button
      icon={Trash2}
      label={t('relationships.remove.action')}
      variant="destructiveOutline"
      onPress={requestRemoval}
    />
  );
};
