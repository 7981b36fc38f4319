import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountButton } from '../../components/AccountButton';
import { FilterBar } from '../../components/discovery/FilterBar';
import { QueryField } from '../../components/discovery/QueryField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { UpdatingLabel } from '../../components/UpdatingLabel';
import { GUTTER, RADII, SPACING } from '../../constants/layout.constants';
import { SHADOWS } from '../../constants/theme.constants';
import { useTheme } from '../../contexts/ThemeContext';

/** Floats over the top of the map. */
export function MapControls() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.controls, { top: insets.top + SPACING.sm }]}>
      <View style={styles.searchRow}>
        <QueryField isFloating style={styles.search} />
        <AccountButton isFloating />
      </View>
      <FilterBar isFloating />
      <OfflineBanner style={styles.banner} />
      <UpdatingLabel
        style={[
          styles.banner,
          styles.updating,
          { backgroundColor: colors.card },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
  updating: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  banner: {
    alignSelf: 'center',
    borderRadius: RADII.full,
    boxShadow: SHADOWS.floating,
  },
});
