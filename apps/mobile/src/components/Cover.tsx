import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Artwork } from '../constants/artwork.constants';
import { Illustration } from './Illustration';
import { RemoteImage } from './RemoteImage';

const MAIN_SCALE = 0.72;
const SIDE_SCALE = 0.36;
const MAX_SCENE_HEIGHT = 170;

interface CoverProps {
  artwork: Artwork;
  imageUrl?: string | null;
  height: number;
  /** Height under the status bar, which the illustrations keep clear of. */
  topInset?: number;
  style?: StyleProp<ViewStyle>;
}

export function Cover({
  artwork,
  imageUrl,
  height,
  topInset = 0,
  style,
}: CoverProps) {
  const gradientId = useId();
  const sceneHeight = Math.min(height - topInset, MAX_SCENE_HEIGHT);
  const [leftIllustration, rightIllustration] = artwork.sideIllustrations;

  const scene = (
    <View style={[styles.scene, { marginTop: topInset }]}>
      <View style={styles.left}>
        <Illustration name={leftIllustration} size={sceneHeight * SIDE_SCALE} />
      </View>
      <View style={styles.main}>
        <Illustration
          name={artwork.illustration}
          size={sceneHeight * MAIN_SCALE}
        />
      </View>
      <View style={styles.right}>
        <Illustration
          name={rightIllustration}
          size={sceneHeight * SIDE_SCALE}
        />
      </View>
    </View>
  );

  return (
    <View aria-hidden style={[styles.cover, { height }, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={artwork.tint} />
            <Stop offset="1" stopColor={artwork.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <RemoteImage url={imageUrl} fallback={scene} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  scene: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
  },
  left: { transform: [{ translateY: -6 }, { rotate: '-14deg' }] },
  main: { transform: [{ rotate: '-4deg' }] },
  right: { transform: [{ translateY: 14 }, { rotate: '12deg' }] },
});
