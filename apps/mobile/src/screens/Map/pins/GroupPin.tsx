import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TruckLogoStack } from '../../../components/TruckLogoStack';
import { RADII } from '../../../constants/layout.constants';
import {
  PIN_COLORS,
  PIN_MARGIN,
  PIN_SHADOW,
  PIN_SIZES,
} from '../../../constants/pins.constants';
import { useTheme } from '../../../contexts/ThemeContext';
import type { Category } from '../../../types/api.types';
import { estimateTextWidth, PinText } from './PinText';

/** Between the pill's outer edge and its illustrations, border included. */
const INSET = 3;
const BORDER_WIDTH = 2;
/** Width of two overlapping illustrations, relative to one. */
const STACK_WIDTH_RATIO = 1.7;

interface GroupPinProps {
  firstCategory: Category;
  secondCategory: Category;
  truckCount: number;
  hasServingTruck: boolean;
  isSelected: boolean;
}

function getLayout({ truckCount, isSelected }: GroupPinProps) {
  const height = isSelected ? PIN_SIZES.selected : PIN_SIZES.large;
  const logoSize = height - 2 * INSET;
  const variant = isSelected ? 'sheetTitle' : 'rowTitle';
  const width =
    Math.ceil(logoSize * STACK_WIDTH_RATIO) +
    estimateTextWidth(String(truckCount), variant) +
    5 * INSET;
  return { width, height, logoSize, variant } as const;
}

export function measureGroupPin(props: GroupPinProps) {
  const { width, height } = getLayout(props);
  return { width: width + 2 * PIN_MARGIN, height: height + 2 * PIN_MARGIN };
}

/** Several trucks at one spot. */
export const GroupPin = memo(function GroupPin(props: GroupPinProps) {
  const {
    firstCategory,
    secondCategory,
    truckCount,
    hasServingTruck,
    isSelected,
  } = props;
  const { colors } = useTheme();
  const { width, height, logoSize, variant } = getLayout(props);
  const backgroundColor = isSelected ? colors.primary : PIN_COLORS.fill;
  const borderColor =
    hasServingTruck && !isSelected ? PIN_COLORS.open : backgroundColor;

  return (
    <View
      style={[styles.pill, { width, height, backgroundColor, borderColor }]}
    >
      <TruckLogoStack
        trucks={[
          { categories: [firstCategory] },
          { categories: [secondCategory] },
        ]}
        size={logoSize}
        borderColor={PIN_COLORS.fill}
      />
      <View style={styles.count}>
        <PinText
          text={String(truckCount)}
          variant={variant}
          color={isSelected ? colors.onPrimary : PIN_COLORS.text}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: PIN_MARGIN,
    paddingLeft: INSET - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.full,
    boxShadow: PIN_SHADOW,
  },
  count: { flex: 1, paddingRight: INSET },
});
