import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/layout.constants';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../hooks/useSettings';
import type { ThemePreference } from '../../types/theme.types';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function ThemeSection() {
  const { t } = useTranslation('settings');
  const { updateSettings } = useServices().settings;
  const { themePreference } = useSettings();

  return (
    <View style={styles.section}>
      <SectionHeader title={t('theme.title')} />
      <SegmentedControl
        label={t('theme.title')}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`theme.${value}`),
        }))}
        value={themePreference}
        onChange={value => updateSettings({ themePreference: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
