import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADII, SPACING } from '../constants/layout.constants';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ENTERING_ANIMATION = FadeInDown.duration(180);

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet at the bottom of the screen, presented while mounted. */
export function ModalSheet({ title, onClose, children }: ModalSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // An open keyboard would cover the sheet and consume the first tap on it.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={ENTERING_ANIMATION}
          style={[styles.sheet, { backgroundColor: colors.card }]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="sheetTitle"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon={faXmark}
              label={t('actions.close')}
              variant="filled"
              color="secondaryText"
              onPress={onClose}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{
              paddingHorizontal: GUTTER,
              paddingBottom: insets.bottom + SPACING.lg,
            }}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: GUTTER,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
});
