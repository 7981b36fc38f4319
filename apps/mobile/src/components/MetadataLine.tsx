import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

const SEPARATOR_WIDTH = 12;

interface MetadataLineProps {
  parts: readonly string[];
  /** The line limit of each part. */
  numberOfLines?: number;
  isStruckThrough?: boolean;
}

/** Joins `parts` with dots and wraps only between them. A dot at the start of a line is clipped. */
export function MetadataLine({
  parts,
  numberOfLines = 1,
  isStruckThrough,
}: MetadataLineProps) {
  return (
    <View style={styles.clip}>
      <View style={styles.parts}>
        {parts.map((part, index) => (
          <View key={index} style={styles.part}>
            <AppText
              aria-hidden
              variant="metadata"
              isCentered
              style={styles.separator}
            >
              ·
            </AppText>
            <AppText
              variant="metadata"
              numberOfLines={numberOfLines}
              isStruckThrough={isStruckThrough}
              style={styles.text}
            >
              {part}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  parts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -SEPARATOR_WIDTH,
  },
  part: { maxWidth: '100%', flexDirection: 'row' },
  separator: { width: SEPARATOR_WIDTH, flexShrink: 0 },
  text: { flexShrink: 1, minWidth: 0 },
});
