import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useTheme } from '../contexts/ThemeContext';

interface KeyboardAvoidingScreenProps {
  children: ReactNode;
}

/**
 * A screen that ends above the keyboard. Android needs the padding too, because an edge-to-edge
 * window is not resized.
 */
export function KeyboardAvoidingScreen({
  children,
}: KeyboardAvoidingScreenProps) {
  const { colors } = useTheme();
  const windowHeight = useSafeAreaFrame().height;
  const insets = useSafeAreaInsets();
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  // The screen reaches the window's bottom, so the difference is its header and any modal offset.
  const screenTop = windowHeight - screenHeight;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Content already pads the bottom inset, which the keyboard may cover.
      keyboardVerticalOffset={screenTop - insets.bottom}
      onLayout={event => setScreenHeight(event.nativeEvent.layout.height)}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
