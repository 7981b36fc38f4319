import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { GUTTER, SPACING } from '../constants/layout.constants';
import { DARK_THEME } from '../constants/theme.constants';
import type { RootStackScreenProps } from '../types/navigation.types';
import { ZoomableImage } from './ImageViewer/ZoomableImage';

const FAILURE_ICON_SIZE = 44;

/** Dark in both themes, like the system's photo viewers. */
export function ImageViewerScreen({
  route,
  navigation,
}: RootStackScreenProps<'ImageViewer'>) {
  const { t } = useTranslation(['news', 'common']);
  const insets = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View onAccessibilityEscape={navigation.goBack} style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {hasFailed ? (
        <View style={styles.failure}>
          <Icon
            icon={faImage}
            size={FAILURE_ICON_SIZE}
            fill={DARK_THEME.colors.secondaryText}
          />
          <AppText role="alert" isCentered style={styles.message}>
            {t('viewer.loadFailed')}
          </AppText>
          <Button
            label={t('common:actions.retry')}
            onPress={() => setHasFailed(false)}
            style={styles.retry}
          />
        </View>
      ) : (
        <ZoomableImage
          url={route.params.imageUrl}
          label={t('viewer.title')}
          onError={() => setHasFailed(true)}
        />
      )}
      <IconButton
        icon={faXmark}
        label={t('common:actions.close')}
        variant="floating"
        onPress={navigation.goBack}
        style={[styles.close, { top: insets.top + SPACING.xs }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: DARK_THEME.colors.background,
  },
  failure: { alignItems: 'center', gap: SPACING.lg, padding: GUTTER },
  message: { color: DARK_THEME.colors.text },
  retry: { minWidth: 160 },
  close: { position: 'absolute', right: GUTTER },
});
