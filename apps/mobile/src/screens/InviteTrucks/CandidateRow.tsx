import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PARTICIPATION_STYLES } from '../../components/events/participationStyles';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { TruckLogo } from '../../components/TruckLogo';
import {
  GUTTER,
  ICON_SIZES,
  RADII,
  SIZES,
  SPACING,
} from '../../constants/layout.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { Truck } from '../../types/api.types';
import type { ParticipationState } from '../../types/event.types';

const CHECKBOX_SIZE = 26;

interface CandidateRowProps {
  truck: Truck;
  state: ParticipationState | undefined;
  isSelected: boolean;
  onToggle: () => void;
}

export function CandidateRow({
  truck,
  state,
  isSelected,
  onToggle,
}: CandidateRowProps) {
  const { t } = useTranslation('events');
  const { formatCategories } = useFormatter();
  const { colors } = useTheme();
  const stateLabel = state && t(`states.${state}`);
  const checkboxColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.secondaryText };

  const content = (
    <>
      <TruckLogo truck={truck} size={SIZES.touchTarget} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {truck.name}
        </AppText>
        <AppText variant="metadata" numberOfLines={1}>
          {formatCategories(truck.categories)}
        </AppText>
      </View>
      {state && (
        <Badge label={t(`states.${state}`)} {...PARTICIPATION_STYLES[state]} />
      )}
    </>
  );

  if (state !== undefined && state !== 'declined') {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={compact([truck.name, stateLabel]).join(', ')}
      aria-checked={isSelected}
      onPress={onToggle}
      style={styles.row}
    >
      {content}
      <View style={[styles.checkbox, checkboxColors]}>
        {isSelected && (
          <Icon icon={faCheck} size={ICON_SIZES.sm} color="onPrimary" />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.full,
  },
});
