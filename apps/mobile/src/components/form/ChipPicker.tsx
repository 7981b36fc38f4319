import { xor } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout.constants';
import type { Option } from '../../types/option.types';
import { Chip } from '../Chip';

interface ChipPickerProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipPicker<Value>({
  options,
  value,
  onChange,
}: ChipPickerProps<Value>) {
  return (
    <View role="radiogroup" style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface MultiChipPickerProps<Value> {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChipPicker<Value>({
  options,
  value,
  onChange,
}: MultiChipPickerProps<Value>) {
  return (
    <View style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="checkbox"
          label={option.label}
          isSelected={value.includes(option.value)}
          onPress={() => onChange(xor(value, [option.value]))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
