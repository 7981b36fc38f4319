import { useState } from 'react';

import type { DateTimePickerProps } from '../../types/dateTimePicker.types';
import { DateTimeDialog } from '../DateTimeDialog';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface DateTimeFieldProps
  extends
    Omit<PickerFieldProps, 'onPress'>,
    Pick<
      DateTimePickerProps,
      'mode' | 'value' | 'minimumDate' | 'maximumDate'
    > {
  onChange: (value: string) => void;
  onBlur?: () => void;
}

/** The behaviour that DateField and TimeField share. */
export function DateTimeField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onBlur,
  ...pickerFieldProps
}: DateTimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(newValue: string) {
    setIsOpen(false);
    onChange(newValue);
    onBlur?.();
  }

  return (
    <>
      <PickerField {...pickerFieldProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimeDialog
          {...{ mode, value, minimumDate, maximumDate }}
          title={pickerFieldProps.label}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
