import {
  ActionDialog,
  type ActionDialogOptions,
} from '../components/ui/ActionDialog';
import {
  MenuDialog,
  type MenuDialogOptions,
} from '../components/ui/MenuDialog';
import { openDialog } from '../stores/dialogStore';

type ConfirmOptions = Omit<ActionDialogOptions<true>, 'actions'> & {
  confirmLabel: string;
  isDestructive?: boolean;
};

/** Resolves the value of the pressed action, or null when cancelled. */
export const showDialog = <const Value,>(
  options: ActionDialogOptions<Value>,
): Promise<Value | null> =>
  openDialog<Value>((closeDialog) => (
    <ActionDialog {...options} onClose={closeDialog} />
  ));

/** Resolves the value of the chosen item, or null when cancelled. */
export const showMenu = <const Value,>(
  options: MenuDialogOptions<Value>,
): Promise<Value | null> =>
  openDialog<Value>((closeDialog) => (
    <MenuDialog {...options} onClose={closeDialog} />
  ));

export const confirmAction = async ({
  confirmLabel,
  isDestructive,
  ...options
}: ConfirmOptions): Promise<boolean> => {
  const variant = isDestructive ? 'destructive' : 'primary';
  const result = await showDialog({
    ...options,
    actions: [{ value: true, label: confirmLabel, variant }],
  });
  return result === true;
};
