import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../constants/layout.constants';
import { AppText } from './AppText';

export interface MetadataPart {
  text: string;
  /** Never truncated, such as a price or opening hours. */
  isFixed?: boolean;
}

interface MetadataLineProps {
  parts: readonly MetadataPart[];
  isStruckThrough: boolean;
}

/** One line whose parts are truncated separately. With enlarged text it wraps instead. */
export function MetadataLine({ parts, isStruckThrough }: MetadataLineProps) {
  const isTextEnlarged = useWindowDimensions().fontScale > 1.2;

  return (
    <View style={[styles.line, isTextEnlarged && styles.wrapping]}>
      {parts.map(({ text, isFixed }, index) => (
        <AppText
          key={index}
          variant="metadata"
          numberOfLines={isTextEnlarged ? 2 : 1}
          isStruckThrough={isStruckThrough}
          style={isFixed ? styles.fixed : styles.shrinking}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', columnGap: SPACING.xs },
  wrapping: { flexWrap: 'wrap' },
  fixed: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  shrinking: { flexShrink: 1 },
});
