import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimeInputProps, DateTimeRequest } from '../../services';
import { ActionDialog } from './ActionDialog';

type DateTimeDialogProps = {
  title: string;
  request: DateTimeRequest;
  Input: ComponentType<DateTimeInputProps>;
  onClose: (value: number | null) => void;
};

export const DateTimeDialog = ({
  title,
  request,
  Input,
  onClose,
}: DateTimeDialogProps): ReactElement => {
  const { t } = useTranslation();
  const [value, setValue] = useState(request.value);
  return (
    <ActionDialog
      title={title}
      actions={[{ value, label: t('common.done') }]}
      onClose={onClose}
    >
      <Input {...request} value={value} onChange={setValue} />
    </ActionDialog>
  );
};
