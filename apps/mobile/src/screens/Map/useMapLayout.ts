import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type { MapFrame } from '../../domain/mapCamera';
import type { Pin } from '../../domain/pins';
import { useBottomInset } from '../../hooks/useBottomInset';

/** Heights in points at the default text size. */
const CONTROLS_HEIGHT = 108;
const RESTING_SHEET_HEIGHT = 184;
const EMPTY_SHEET_HEIGHT = 320;
const PIN_SHEET_HEADER_HEIGHT = 160;
const ROW_HEIGHT = 92;
const MAX_COVERED_FRACTION = 0.6;

/** Returns the map's frame above the resting sheet and above the sheet of a pin. */
export function useMapLayout(isSheetEmpty: boolean) {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const textScale = Math.max(useWindowDimensions().fontScale, 1);
  const tabBarHeight = useBottomInset();

  function getFrame(sheetHeight: number): MapFrame {
    return {
      width,
      height,
      topInset: insets.top + CONTROLS_HEIGHT,
      bottomInset: Math.min(
        Math.round(tabBarHeight + sheetHeight * textScale),
        Math.round(height * MAX_COVERED_FRACTION),
      ),
    };
  }

  return {
    restingFrame: getFrame(
      isSheetEmpty ? EMPTY_SHEET_HEIGHT : RESTING_SHEET_HEIGHT,
    ),
    getPinFrame: (pin: Pin) =>
      getFrame(
        PIN_SHEET_HEADER_HEIGHT + Math.max(pin.listings.length, 1) * ROW_HEIGHT,
      ),
  };
}
