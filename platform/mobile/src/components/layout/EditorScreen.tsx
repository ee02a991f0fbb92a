import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';
import { ScrollScreen } from './ScrollScreen';
import { StackHeader } from './StackHeader';

type EditorScreenProps = PropsWithChildren<{
  title?: string;
  isSaving: boolean;
  onSave: () => void;
  /** Stays below the header at any scroll position. */
  status?: ReactNode;
  footer?: ReactNode;
}>;

/** A form with Close and Save in its header, where the keyboard cannot cover them. */
export const EditorScreen = ({
  title,
  isSaving,
  onSave,
  status,
  footer,
  children,
}: EditorScreenProps): ReactElement => {
  const { t } = useTranslation();
  const header = (
    <>
      <StackHeader title={title} exit="close">
        <Button
          label={t('common.save')}
          size="small"
          isBusy={isSaving}
          onPress={onSave}
        />
      </StackHeader>
      {status}
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      {children}
    </ScrollScreen>
  );
};
