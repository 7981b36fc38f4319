import type { ColorScheme } from './theme.types';

/** A modal picker, presented while mounted. Values are wall-clock strings, so none passes through UTC. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  colorScheme: ColorScheme;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
