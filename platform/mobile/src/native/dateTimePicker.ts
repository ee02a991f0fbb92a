import { Platform } from 'react-native';
import type { DateTimePicker, SystemSettings } from '../services';
import { dismissDateTimeDialog, openDateTimeDialog } from './dateTimeDialog';
import { DateTimeInput } from './DateTimeInput';

export const createDateTimePicker = ({
  uses24HourClock,
}: Pick<SystemSettings, 'uses24HourClock'>): DateTimePicker =>
  Platform.OS === 'ios'
    ? { presentation: 'inline', Input: DateTimeInput }
    : {
        presentation: 'dialog',
        openDialog: (request) => openDateTimeDialog(request, uses24HourClock()),
        dismissDialog: dismissDateTimeDialog,
      };
