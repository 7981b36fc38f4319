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

interface EventPinProps {
  label: string;
  isSelected: boolean;
}

function getLayout({ label, isSelected }: EventPinProps) {
  const height = isSelected ? 50 : 40;
  const variant = isSelected ? 'bodyStrong' : 'label';
  const width = height + estimateTextWidth(label, variant);
  return { width, height, variant } as const;
}

export function measureEventPin(props: EventPinProps) {
  const { width, height } = getLayout(props);
  return { width: width + 2 * PIN_MARGIN, height: height + 2 * PIN_MARGIN };
}

export const EventPin = memo(function EventPin(props: EventPinProps) {
  const { label, isSelected } = props;
  const { colors } = useTheme();
  const { width, height, variant } = getLayout(props);

  return (
    <View
      style={[
        styles.pin,
        {
          width,
          height,
          backgroundColor: isSelected ? colors.primary : PIN_COLORS.fill,
        },
      ]}
    >
      <Illustration name="circusTent" size={height - 2 * TENT_INSET} />
      <PinText
        text={label}
        variant={variant}
        color={isSelected ? colors.onPrimary : PIN_COLORS.text}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    margin: PIN_MARGIN,
    borderRadius: RADII.logo,
    boxShadow: PIN_SHADOW,
  },
});
