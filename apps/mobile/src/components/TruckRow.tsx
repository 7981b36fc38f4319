import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../constants/layout.constants';
import { formatStatusLabel } from '../domain/statusLabel';
import { useFormatter } from '../hooks/useFormatter';
import type { Truck } from '../types/api.types';
import { AppText } from './AppText';
import { HeartButton } from './HeartButton';
import { MetadataLine } from './MetadataLine';
import { StatusBadge, type StatusBadgeProps } from './StatusBadge';
import { Touchable } from './Touchable';
import { TruckLogo, type TruckBranding } from './TruckLogo';

interface TruckRowProps {
  truck: Pick<Truck, 'id' | 'name'> & TruckBranding;
  /** Defaults to the truck's categories. */
  metadata?: string;
  /** Follows `metadata`, on a line of its own when both do not fit. */
  metadataSuffix?: string;
  /** A cancelled status also strikes the row through. */
  badge?: StatusBadgeProps;
  /** Shown beside the badge, such as a distance. */
  detail?: string;
  /** Replaces the heart. */
  trailing?: ReactNode;
  /** Defaults to opening the truck's profile. */
  onPress?: () => void;
}

/** Brings its own horizontal gutter; separate rows with InsetDivider. */
export function TruckRow({
  truck,
  metadata,
  metadataSuffix,
  badge,
  detail,
  trailing,
  onPress,
}: TruckRowProps) {
  const { formatCategories } = useFormatter();
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();

  const metadataText = metadata ?? formatCategories(truck.categories);
  const metadataParts = compact([metadataText, metadataSuffix]);
  const isCancelled = badge?.status.kind === 'cancelled';
  const statusLabel = badge && formatStatusLabel(badge.status, badge, t);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={compact([
          truck.name,
          metadataParts.join(' · '),
          statusLabel,
          detail,
        ]).join(', ')}
        onPress={
          onPress ??
          (() => navigation.navigate('TruckProfile', { truckId: truck.id }))
        }
        style={styles.content}
      >
        <TruckLogo truck={truck} />
        <View style={styles.texts}>
          <AppText
            variant="rowTitle"
            numberOfLines={2}
            isStruckThrough={isCancelled}
          >
            {truck.name}
          </AppText>
          <MetadataLine parts={metadataParts} isStruckThrough={isCancelled} />
          {(badge !== undefined || detail !== undefined) && (
            <View style={styles.statusRow}>
              {badge && <StatusBadge {...badge} />}
              {detail !== undefined && (
                <AppText variant="metadata">{detail}</AppText>
              )}
            </View>
          )}
        </View>
      </Touchable>
      {trailing ?? <HeartButton truck={truck} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },

  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
    marginTop: 2,
  },
});
