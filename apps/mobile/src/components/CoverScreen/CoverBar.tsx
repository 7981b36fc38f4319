import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SIZES, SPACING } from '../../constants/layout.constants';
import { IconButton } from '../IconButton';

const BAR_CONTENT_HEIGHT = SIZES.touchTarget + 2 * SPACING.xs;

export function useCoverBarHeight(): number {
  return useSafeAreaInsets().top + BAR_CONTENT_HEIGHT;
}

interface CoverBarProps {
  /** Follows the back button. */
  children?: ReactNode;
}

export function CoverBar({ children }: CoverBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { top: insets.top }]}>
      <IconButton
        icon={faChevronLeft}
        label={t('actions.back')}
        variant="floating"
        onPress={() => navigation.goBack()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: GUTTER,
    right: GUTTER,
    height: BAR_CONTENT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
