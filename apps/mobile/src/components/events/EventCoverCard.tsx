import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout.constants';
import { getEventArtwork } from '../../domain/artwork';
import type { FoodEvent } from '../../types/api.types';
import { Card } from '../Card';
import { Cover } from '../Cover';

const COVER_HEIGHT = 140;
const COMPACT_COVER_HEIGHT = 104;

interface EventCoverCardProps {
  event: FoodEvent;
  /** Shown over the cover. */
  badge?: ReactNode;
  isCompact?: boolean;
  children: ReactNode;
}

export function EventCoverCard({
  event,
  badge,
  isCompact,
  children,
}: EventCoverCardProps) {
  return (
    <Card isPadded={false}>
      <Cover
        artwork={getEventArtwork(event.id)}
        imageUrl={event.imageUrl}
        height={isCompact ? COMPACT_COVER_HEIGHT : COVER_HEIGHT}
      />
      <View style={styles.badge}>{badge}</View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  body: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
