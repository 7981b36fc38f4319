import { useTranslation } from 'react-i18next';

import { useDependencies } from '../contexts/DependenciesContext';
import { useTheme } from '../contexts/ThemeContext';
import type { DateTimePickerProps } from '../types/dateTimePicker.types';

type DateTimeDialogProps = Omit<
  DateTimePickerProps,
  'confirmLabel' | 'cancelLabel' | 'colorScheme'
>;

/** The platform's picker in the app's language and theme, presented while mounted. */
export function DateTimeDialog(props: DateTimeDialogProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const { colorScheme } = useTheme();

  return (
    <DateTimePicker
      {...props}
      confirmLabel={t('actions.done')}
      cancelLabel={t('actions.cancel')}
      colorScheme={colorScheme}
    />
  );
}
