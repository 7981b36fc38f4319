import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { RADII, SPACING } from '../../constants/layout.constants';
import { useTheme } from '../../contexts/ThemeContext';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lets a screen reader resize the sheet, whose list scrolls only at full height. */
export function SheetHandle() {
  const { t } = useTranslation('discovery');
  const { colors } = useTheme();
  const { expand, collapse } = useBottomSheet();

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'increment') {
      expand();
    } else {
      collapse();
    }
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('map.sheetHeight')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
      style={styles.handle}
    >
      <View style={[styles.indicator, { backgroundColor: colors.track }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  indicator: { width: 36, height: 5, borderRadius: RADII.full },
});
