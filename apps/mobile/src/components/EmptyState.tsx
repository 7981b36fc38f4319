import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IllustrationName } from '../constants/illustrations.constants';
import { RADII, SPACING } from '../constants/layout.constants';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration } from './Illustration';

/** On a shorter phone the full layout would push the buttons out of view. */
const MIN_FULL_LAYOUT_WINDOW_HEIGHT = 700;

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The first is the primary button. */
  actions?: readonly ButtonProps[];
  /** A smaller layout, for a section or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  actions = [],
  isCompact: isCompactRequested,
}: EmptyStateProps) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isShortWindow = height < MIN_FULL_LAYOUT_WINDOW_HEIGHT;
  const isCompact = isCompactRequested || isShortWindow;
  const hasIllustration = !(isCompactRequested && isShortWindow);
  const circleSize = isCompact ? 64 : 128;

  return (
    <View
      style={[
        styles.container,
        isCompact ? styles.compact : styles.full,
        !isCompactRequested && styles.filling,
      ]}
    >
      {hasIllustration && (
        <View
          aria-hidden
          style={[
            styles.circle,
            {
              width: circleSize,
              height: circleSize,
              backgroundColor: colors.primaryTint,
            },
          ]}
        >
          <Illustration name={illustration} size={circleSize * 0.56} />
        </View>
      )}
      <View style={styles.block}>
        <AppText
          role="heading"
          variant={isCompact ? 'rowTitle' : 'section'}
          isCentered
        >
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {actions.length > 0 && (
        <View style={styles.block}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              variant={index === 0 ? 'primary' : 'secondary'}
              isCompact={isCompact}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  filling: { flexGrow: 1 },
  full: { gap: 20, paddingHorizontal: 32, paddingVertical: 48 },
  compact: { gap: SPACING.lg, padding: SPACING.lg },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  block: { width: '100%', maxWidth: 320, gap: SPACING.sm },
});
