import { DateTimeDialog } from '../components/ui/DateTimeDialog';
import { useServices } from '../contexts/appContexts';
import type { DateTimeRequest } from '../services';
import { openDialog } from '../stores/dialogStore';

type PickOptions = Omit<DateTimeRequest, 'maximum'> & { title: string };

/** Opens the platform's picker for a past time. Resolves null when cancelled. */
export const useDateTimePicker = (): ((
  options: PickOptions,
) => Promise<number | null>) => {
  const { clock, dateTimePicker } = useServices();
  return ({ title, mode, value }) => {
    const request = { mode, value, maximum: Math.max(clock.getTime(), value) };
    if (dateTimePicker.presentation === 'dialog')
      return dateTimePicker.openDialog(request);
    return openDialog<number>((closeDialog) => (
      <DateTimeDialog
        title={title}
        request={request}
        Input={dateTimePicker.Input}
        onClose={closeDialog}
      />
    ));
  };
};
