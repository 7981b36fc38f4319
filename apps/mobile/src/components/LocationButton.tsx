import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ICON_SIZES, SIZES, SPACING } from '../constants/layout.constants';
import {
  COMPACT_MAX_FONT_SCALE,
  TYPOGRAPHY,
} from '../constants/typography.constants';
import { useSearchLocation } from '../hooks/useSearchLocation';
import { useSelectPosition } from '../hooks/useSelectPosition';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LocationMenu } from './LocationMenu';
import { Touchable } from './Touchable';

interface LocationButtonProps {
  /** "Graz · 10 km" with it, "Around Graz" without. */
  radiusKm?: number;
}

export function LocationButton({ radiusKm }: LocationButtonProps) {
  const { t } = useTranslation(['discovery', 'common']);
  const searchLocation = useSearchLocation();
  const { selectPosition, isLocating } = useSelectPosition();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (searchLocation === null) {
    return null;
  }
  const town = searchLocation.kind === 'position' ? null : searchLocation.name;

  function getLabel(): string {
    if (isLocating) {
      return t('location.locating');
    }
    if (radiusKm !== undefined) {
      return `${town ?? t('location.myPosition')} · ${t('common:radius.value', { radiusKm })}`;
    }
    return town === null
      ? t('location.nearYou')
      : t('location.around', { town });
  }
  const label = getLabel();

  return (
    <>
      <Touchable
        aria-label={t('location.change', { location: label })}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      >
        <Icon icon={faLocationDot} size={ICON_SIZES.sm} color="primary" />
        <AppText
          variant="label"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        <Icon icon={faChevronDown} size={ICON_SIZES.xs} color="primary" />
      </Touchable>
      {isMenuOpen && (
        <LocationMenu
          searchLocation={searchLocation}
          onSelectPosition={() => void selectPosition()}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const TARGET_OVERHANG = (SIZES.touchTarget - TYPOGRAPHY.label.lineHeight) / 2;

const styles = StyleSheet.create({
  // A full touch target that takes up only its text's height in the layout.
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: TARGET_OVERHANG,
    marginVertical: -TARGET_OVERHANG,
  },
  label: { flexShrink: 1 },
});
