import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '../../../components/Illustration';
import { RADII, SPACING } from '../../../constants/layout.constants';
import {
  PIN_COLORS,
  PIN_MARGIN,
  PIN_SHADOW,
} from '../../../constants/pins.constants';
import { useTheme } from '../../../contexts/ThemeContext';
import { estimateTextWidth, PinText } from './PinText';

const TENT_INSET = 6;
const POINTER_SIZE = 12;
/** Raises the pin, so that a truck at the same position stays visible below it. */
const CLEARANCE = 18;
/** The vertical distance between the pins of events at one spot. */
const STACK_STEP = 54;

interface EventPinProps {
  label: string;
  isSelected: boolean;
}

function getLayout({ label, isSelected }: EventPinProps) {
  const height = isSelected ? 50 : 42;
  const variant = isSelected ? 'bodyStrong' : 'label';
  const width = height + estimateTextWidth(label, variant);
  return { width, height, variant } as const;
}

export function measureEventPin(props: EventPinProps, stackIndex: number) {
  const { width, height } = getLayout(props);
  const markerHeight = PIN_MARGIN + height + CLEARANCE;
  return {
    width: width + 2 * PIN_MARGIN,
    height: markerHeight,
    anchorY: 1 + (stackIndex * STACK_STEP) / markerHeight,
  };
}

export const EventPin = memo(function EventPin(props: EventPinProps) {
  const { label, isSelected } = props;
  const { colors } = useTheme();
  const { width, height, variant } = getLayout(props);
  const backgroundColor = isSelected ? colors.primary : PIN_COLORS.fill;

  return (
    <View style={styles.pin}>
      <View style={[styles.callout, { width, height, backgroundColor }]}>
        <Illustration name="circusTent" size={height - 2 * TENT_INSET} />
        <PinText
          text={label}
          variant={variant}
          color={isSelected ? colors.onPrimary : PIN_COLORS.text}
        />
      </View>
      <View style={[styles.pointer, { backgroundColor }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  pin: { alignItems: 'center', paddingTop: PIN_MARGIN },
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.logo,
    boxShadow: PIN_SHADOW,
  },
  pointer: {
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    marginTop: -POINTER_SIZE / 2 - 1,
    borderBottomRightRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
});
