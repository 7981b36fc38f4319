import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';

/** Keeps the labels at 4.5:1 over any content behind the blur. */
const TINT_OPACITY = 0.8;

export function TabBarBackground() {
  const { colorScheme, colors } = useTheme();
  const fill = [StyleSheet.absoluteFill, { backgroundColor: colors.card }];

  // Android's blur cannot sample the map, which draws on a surface of its own.
  if (Platform.OS === 'android') {
    return <View style={fill} />;
  }
  return (
    <BlurView tint={colorScheme} intensity={80} style={StyleSheet.absoluteFill}>
      <View style={[fill, { opacity: TINT_OPACITY }]} />
    </BlurView>
  );
}
