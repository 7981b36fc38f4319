import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ICON_SIZES, RADII, SPACING } from '../constants/layout.constants';
import { COMPACT_MAX_FONT_SCALE } from '../constants/typography.constants';
import { useDependencies } from '../contexts/DependenciesContext';
import { useTheme } from '../contexts/ThemeContext';
import { useFormatter } from '../hooks/useFormatter';
import { useNow } from '../hooks/useNow';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface OfflineBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while online. */
export function OfflineBanner({ style }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { locale } = useDependencies();
  const { formatInstant } = useFormatter();
  const { isOffline, lastSyncAtMs } = useSyncStatus();
  const nowMs = useNow();

  if (!isOffline) {
    return null;
  }
  const message =
    lastSyncAtMs === null
      ? t('offline.bannerWithoutData')
      : t('offline.banner', {
          time: formatInstant(lastSyncAtMs, nowMs, locale.getTimezone()),
        });

  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.surface }, style]}
    >
      <Icon icon={faCloud} size={ICON_SIZES.sm} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
  message: { flexShrink: 1 },
});
