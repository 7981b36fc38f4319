import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../constants/layout.constants';
import { COMPACT_MAX_FONT_SCALE } from '../constants/typography.constants';
import { useTheme } from '../contexts/ThemeContext';
import type { Option } from '../types/option.types';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionTabsProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Opaque, so that it can stick above scrolling content. */
export function SectionTabs<Value extends string>({
  options,
  value,
  onChange,
}: SectionTabsProps<Value>) {
  const { colors } = useTheme();

  // A ScrollView moves the style of a sticky child to its own wrapper, so the row is nested.
  return (
    <View style={{ backgroundColor: colors.background }}>
      <View
        role="tablist"
        style={[styles.tabs, { borderColor: colors.divider }]}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.tab,
                isSelected && { borderColor: colors.primary },
              ]}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'primary' : 'secondaryText'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: {
    flex: 1,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
});
