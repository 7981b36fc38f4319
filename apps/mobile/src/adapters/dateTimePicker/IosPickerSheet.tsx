import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../../constants/layout.constants';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme.constants';
import { TYPOGRAPHY } from '../../constants/typography.constants';
import type { DateTimePickerProps } from '../../types/dateTimePicker.types';
import { formatPickedValue, toPickerProps } from './pickerValues';

export function IosPickerSheet(props: DateTimePickerProps) {
  const { mode, title, confirmLabel, cancelLabel, colorScheme } = props;
  const { onConfirm, onCancel } = props;
  const pickerProps = toPickerProps(props);
  const [selectedDate, setSelectedDate] = useState(pickerProps.value);
  const { colors } = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden style={styles.backdrop} onPress={onCancel} />
        <View
          onAccessibilityEscape={onCancel}
          style={[
            styles.sheet,
            { backgroundColor: colors.card, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.toolbar}>
            <Button
              title={cancelLabel}
              color={colors.primary}
              onPress={onCancel}
            />
            <Text role="heading" style={[styles.title, { color: colors.text }]}>
              {title}
            </Text>
            <Button
              title={confirmLabel}
              color={colors.primary}
              onPress={() => onConfirm(formatPickedValue(mode, selectedDate))}
            />
          </View>
          <NativePicker
            {...pickerProps}
            value={selectedDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={colorScheme}
            accentColor={colors.primary}
            style={styles.picker}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  sheet: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  title: { ...TYPOGRAPHY.rowTitle, flex: 1, textAlign: 'center' },
  picker: { alignSelf: 'center' },
});
