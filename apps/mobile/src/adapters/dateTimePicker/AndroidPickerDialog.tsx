import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../../types/dateTimePicker.types';
import { formatPickedValue, toPickerProps } from './pickerValues';

/** Uses the imperative API: the library's component resets the open dialog on each render. */
export function AndroidPickerDialog(props: DateTimePickerProps) {
  const { mode, confirmLabel, cancelLabel, onConfirm, onCancel } = props;

  const handleValueChange = useEffectEvent((date: Date) =>
    onConfirm(formatPickedValue(mode, date)),
  );
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerProps(props),
      // The app shows all times in the 24-hour format.
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
