import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IllustratedPin } from '../../../components/IllustratedPin';
import type { Artwork } from '../../../constants/artwork.constants';
import { RADII, SPACING } from '../../../constants/layout.constants';
import {
  PIN_COLORS,
  PIN_MARGIN,
  PIN_SHADOW,
  PIN_SIZES,
} from '../../../constants/pins.constants';
import { useTheme } from '../../../contexts/ThemeContext';
import type { AppearanceStatus } from '../../../domain/appearanceStatus';
import type { Tone } from '../../../types/theme.types';
import { estimateTextWidth, PinText } from './PinText';

const CAPTION_HEIGHT = 18;
const CAPTION_GAP = 3;

interface PinStyle {
  size: number;
  ringColor: string;
  captionTone?: Tone;
  isConfirmed?: boolean;
  isInactive?: boolean;
}

const INACTIVE_STYLE = {
  size: PIN_SIZES.small,
  ringColor: PIN_COLORS.inactive,
  isInactive: true,
};

const PIN_STYLES: Record<AppearanceStatus['kind'], PinStyle> = {
  open: { size: PIN_SIZES.large, ringColor: PIN_COLORS.open },
  hereNow: {
    size: PIN_SIZES.large,
    ringColor: PIN_COLORS.open,
    isConfirmed: true,
  },
  closingSoon: {
    size: PIN_SIZES.large,
    ringColor: PIN_COLORS.warning,
    captionTone: 'warning',
  },
  runningLate: {
    size: PIN_SIZES.small,
    ringColor: PIN_COLORS.warning,
    captionTone: 'warning',
  },
  upcoming: { size: PIN_SIZES.small, ringColor: PIN_COLORS.upcoming },
  overnight: { size: PIN_SIZES.small, ringColor: PIN_COLORS.upcoming },
  settingUp: {
    size: PIN_SIZES.small,
    ringColor: PIN_COLORS.upcoming,
    isConfirmed: true,
  },
  soldOut: { ...INACTIVE_STYLE, captionTone: 'neutral' },
  ended: { ...INACTIVE_STYLE, captionTone: 'neutral' },
  cancelled: { ...INACTIVE_STYLE, captionTone: 'danger' },
};

interface TruckPinProps {
  artwork: Artwork;
  statusKind: AppearanceStatus['kind'];
  caption: string | undefined;
  isSelected: boolean;
}

function getDiscSize({ statusKind, isSelected }: TruckPinProps): number {
  return isSelected ? PIN_SIZES.selected : PIN_STYLES[statusKind].size;
}

export function measureTruckPin(props: TruckPinProps) {
  const { caption } = props;
  const discExtent = getDiscSize(props) + 2 * PIN_MARGIN;
  const captionExtent = caption
    ? estimateTextWidth(caption, 'pinCaption') + 2 * (SPACING.xs + PIN_MARGIN)
    : 0;
  const height = discExtent + (caption ? CAPTION_GAP + CAPTION_HEIGHT : 0);
  return {
    width: Math.max(discExtent, captionExtent),
    height,
    anchorY: discExtent / 2 / height,
  };
}

export const TruckPin = memo(function TruckPin(props: TruckPinProps) {
  const { artwork, statusKind, caption, isSelected } = props;
  const { colors, tones } = useTheme();
  const { ringColor, captionTone, isConfirmed, isInactive } =
    PIN_STYLES[statusKind];
  const captionColors = captionTone
    ? tones[captionTone]
    : { text: colors.text, fill: colors.card };

  return (
    <View style={styles.pin}>
      <View>
        <IllustratedPin
          artwork={artwork}
          size={getDiscSize(props)}
          ringColor={isSelected ? colors.primary : ringColor}
          ringWidth={isSelected ? 4 : 2}
          isInactive={isInactive}
        />
        {isConfirmed && (
          <View style={styles.checkMark}>
            <Icon icon={faCheck} size={9} fill={PIN_COLORS.fill} />
          </View>
        )}
      </View>
      {caption !== undefined && (
        <View style={[styles.caption, { backgroundColor: captionColors.fill }]}>
          <PinText
            text={caption}
            variant="pinCaption"
            color={captionColors.text}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pin: { alignItems: 'center', gap: CAPTION_GAP, paddingTop: PIN_MARGIN },
  checkMark: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: PIN_COLORS.fill,
    borderRadius: RADII.full,
    backgroundColor: PIN_COLORS.confirmed,
  },
  caption: {
    height: CAPTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.full,
    boxShadow: PIN_SHADOW,
  },
});
