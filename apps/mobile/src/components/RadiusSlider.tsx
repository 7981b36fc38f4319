import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../constants/layout.constants';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '../constants/search.constants';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface RadiusSliderProps {
  radiusKm: number;
  /** Not called during a drag, only when it ends. */
  onChange: (radiusKm: number) => void;
  labelVariant?: 'section' | 'control';
}

export function RadiusSlider({
  radiusKm,
  onChange,
  labelVariant = 'section',
}: RadiusSliderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [draggedRadiusKm, setDraggedRadiusKm] = useState<number | null>(null);
  const isDraggingRef = useRef(false);
  const valueLabel = t('radius.value', {
    radiusKm: draggedRadiusKm ?? radiusKm,
  });

  function commitRadius(newRadiusKm: number) {
    isDraggingRef.current = false;
    setDraggedRadiusKm(null);
    onChange(newRadiusKm);
  }

  function handleValueChange(newRadiusKm: number) {
    if (isDraggingRef.current) {
      setDraggedRadiusKm(newRadiusKm);
    } else {
      // A screen reader changes the value without starting or completing a drag.
      commitRadius(newRadiusKm);
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant={labelVariant}>{t('radius.label')}</AppText>
        <AppText
          variant="bodyStrong"
          color="primary"
          isTabular
          aria-live="polite"
        >
          {valueLabel}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon={faMinus}
          label={t('radius.decrease')}
          variant="filled"
          isDisabled={radiusKm <= MIN_RADIUS_KM}
          onPress={() => commitRadius(radiusKm - 1)}
        />
        <Slider
          accessibilityLabel={t('radius.label')}
          accessibilityValue={{ text: valueLabel }}
          aria-valuenow={radiusKm}
          value={radiusKm}
          minimumValue={MIN_RADIUS_KM}
          maximumValue={MAX_RADIUS_KM}
          step={1}
          tapToSeek
          onSlidingStart={() => {
            isDraggingRef.current = true;
          }}
          onValueChange={handleValueChange}
          onSlidingComplete={commitRadius}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          icon={faPlus}
          label={t('radius.increase')}
          variant="filled"
          isDisabled={radiusKm >= MAX_RADIUS_KM}
          onPress={() => commitRadius(radiusKm + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  slider: { flex: 1, height: SIZES.touchTarget },
});
