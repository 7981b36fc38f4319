import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, SIZES, SPACING } from '../constants/layout.constants';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Touchable } from './Touchable';

interface GroupedRowProps extends RowLabelProps {
  value?: string;
  badge?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Without it the row only displays its content. */
  onPress?: () => void;
  role?: 'button' | 'link';
  isDisabled?: boolean;
}

export function GroupedRow({
  value,
  badge,
  trailing,
  onPress,
  role = 'button',
  isDisabled,
  ...labelProps
}: GroupedRowProps) {
  const { label, description, isDestructive } = labelProps;
  const hasChevron =
    onPress !== undefined && trailing === undefined && !isDestructive;
  const content = (
    <>
      <RowLabel {...labelProps} />
      {value !== undefined && (
        <AppText variant="metadata" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {badge !== undefined && <Badge label={badge} tone="info" />}
      {trailing}
      {hasChevron && (
        <Icon
          icon={faChevronRight}
          size={ICON_SIZES.sm}
          color="secondaryText"
        />
      )}
    </>
  );

  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-label={compact([label, description, value, badge]).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
});
