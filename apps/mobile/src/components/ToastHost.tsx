import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import { GUTTER, RADII, SPACING } from '../constants/layout.constants';
import { SHADOWS } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import type { ToastContent } from '../types/toast.types';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { messageRowStyles } from './messageRow.styles';
import { Touchable } from './Touchable';

/** Keeps a toast above the tab bar and a form's pinned button. */
const BOTTOM_CLEARANCE = 84;

function ToastBar({ message, isError, action }: ToastContent) {
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardHeight();

  function handleActionPress() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View
      role="alert"
      style={[
        styles.bar,
        { backgroundColor: colors.toast, marginBottom: keyboardHeight },
      ]}
    >
      <Icon
        icon={isError ? faCircleExclamation : faCircleCheck}
        color="onToast"
      />
      <View style={messageRowStyles.content}>
        <AppText color="onToast" style={messageRowStyles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={handleActionPress}
            style={messageRowStyles.action}
          >
            <AppText variant="bodyStrong" color="toastAction">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast only moves off screen, where screen readers would still reach it.
  info: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastBar {...props} />,
};

/** Displays what `useToast` shows. Mount it once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      config={TOAST_CONFIG}
      type="info"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
      // The library avoids the keyboard only on iOS, and there covers a form's pinned button.
      avoidKeyboard={false}
      animationConfig={{
        enter: { type: 'timing', duration: isMotionReduced ? 0 : 200 },
        exit: { type: 'timing', duration: 0 },
      }}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: GUTTER,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.logo,
    boxShadow: SHADOWS.floating,
  },
});
