import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { GUTTER, RADII, SPACING } from '../../constants/layout.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { useAreaLabel } from '../../hooks/useAreaLabel';
import type { Schemas } from '../../types/api.types';

interface TownRowProps {
  town: Schemas['GeocodeResult'];
  onPress: () => void;
}

export function TownRow({ town, onPress }: TownRowProps) {
  const { colors } = useTheme();
  const area = useAreaLabel()(town);

  return (
    <Touchable
      aria-label={`${town.name}, ${area}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.icon, { backgroundColor: colors.primaryTint }]}>
        <Icon icon={faLocationDot} color="primary" />
      </View>
      <View style={styles.texts}>
        <AppText variant="rowTitle">{town.name}</AppText>
        <AppText variant="metadata">{area}</AppText>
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
    paddingVertical: SPACING.md,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  texts: { flex: 1 },
});
