import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

interface DateFieldProps extends Omit<
  DateTimeFieldProps,
  'mode' | 'text' | 'placeholder'
> {
  /** Abbreviates the month, for two fields side by side. */
  isCompact?: boolean;
}

/** `value` is `YYYY-MM-DD`, or empty for none. */
export function DateField({ value, isCompact, ...fieldProps }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();

  return (
    <DateTimeField
      icon={faCalendarDay}
      {...fieldProps}
      mode="date"
      value={value || (fieldProps.minimumDate ?? today)}
      text={value ? formatDate(value, isCompact ? 'short' : 'long') : undefined}
      placeholder={t('form.chooseDate')}
    />
  );
}
