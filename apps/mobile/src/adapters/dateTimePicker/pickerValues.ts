import moment from 'moment';

import type { DateTimePickerProps } from '../../types/dateTimePicker.types';

type Mode = DateTimePickerProps['mode'];

/** No timezone changes its offset on this date, so every time of day exists. */
const TIME_REFERENCE_DATE = '2025-01-15';

/** The native pickers work with instants in the device's timezone. */
export function toPickerProps({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps) {
  if (mode === 'time') {
    return { mode, value: new Date(`${TIME_REFERENCE_DATE}T${value}:00`) };
  }
  return {
    mode,
    value: new Date(`${value}T12:00:00`),
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59`) : undefined,
  };
}

export function formatPickedValue(mode: Mode, date: Date): string {
  return moment(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}
