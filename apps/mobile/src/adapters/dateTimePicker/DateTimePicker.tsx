import { Platform } from 'react-native';

import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerSheet } from './IosPickerSheet';

export const DateTimePicker =
  Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;
