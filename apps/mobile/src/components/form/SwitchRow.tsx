import { StyleSheet, Switch, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/layout.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { RowLabel, type RowLabelProps } from '../RowLabel';
import { Touchable } from '../Touchable';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control, since the platform's switch is smaller than a touch target. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...labelProps
}: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.track, true: colors.switchOn }}
          thumbColor={colors.thumb}
          ios_backgroundColor={colors.track}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  indicator: { pointerEvents: 'none' },
});
