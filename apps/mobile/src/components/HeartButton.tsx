import { faHeart as faHeartOutline } from '@fortawesome/free-regular-svg-icons/faHeart';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import {
  ICON_SIZES,
  RADII,
  SIZES,
  SPACING,
} from '../constants/layout.constants';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { useIsFavourite } from '../hooks/useFavourites';
import type { Truck } from '../types/api.types';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const PEAK_SCALE = 1.35;
const PEAK_DURATION_MS = 110;

interface HeartButtonProps {
  truck: Pick<Truck, 'id' | 'name'>;
  /** A pill that reads "Follow" or "Following". */
  hasLabel?: boolean;
  onToggled?: () => void;
}

export function HeartButton({ truck, hasLabel, onToggled }: HeartButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { favourites } = useServices();
  const isFavourite = useIsFavourite(truck.id);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  function handlePress() {
    // Reanimated skips the animation under Reduce Motion.
    scale.set(
      withSequence(
        withTiming(PEAK_SCALE, { duration: PEAK_DURATION_MS }),
        withSpring(1),
      ),
    );
    favourites.toggleFavourite(truck.id);
    onToggled?.();
  }

  const outlineColor = hasLabel ? 'text' : 'secondaryText';
  const pillColor = isFavourite ? colors.errorTint : colors.surface;

  return (
    <Touchable
      aria-label={t(isFavourite ? 'favourite.unfollow' : 'favourite.follow', {
        name: truck.name,
      })}
      onPress={handlePress}
      style={[
        styles.button,
        hasLabel && [styles.pill, { backgroundColor: pillColor }],
      ]}
    >
      <Animated.View style={scaleStyle}>
        <Icon
          icon={isFavourite ? faHeart : faHeartOutline}
          size={hasLabel ? ICON_SIZES.md : ICON_SIZES.xl}
          color={isFavourite ? 'heart' : outlineColor}
        />
      </Animated.View>
      {hasLabel && (
        <AppText variant="label" color={isFavourite ? 'error' : 'text'}>
          {t(isFavourite ? 'favourite.following' : 'favourite.notFollowing')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
  },
});
