import { useTranslation } from 'react-i18next';

import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

const INITIAL_PICKER_TIME = '12:00';

type TimeFieldProps = Omit<
  DateTimeFieldProps,
  'mode' | 'text' | 'placeholder' | 'minimumDate' | 'maximumDate'
>;

/** `value` is `HH:mm`, or empty for none. */
export function TimeField({ value, ...fieldProps }: TimeFieldProps) {
  const { t } = useTranslation();

  return (
    <DateTimeField
      {...fieldProps}
      mode="time"
      value={value || INITIAL_PICKER_TIME}
      text={value || undefined}
      placeholder={t('form.chooseTime')}
    />
  );
}
