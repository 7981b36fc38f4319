import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { GUTTER } from '../../constants/layout.constants';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../hooks/useSettings';
import type { ThemePreference } from '../../types/theme.types';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function ThemeSection() {
  const { t } = useTranslation('settings');
  const { updateSettings } = useServices().settings;
  const { themePreference } = useSettings();

  return (
    <RowGroup title={t('theme.title')}>
      <View style={styles.row}>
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
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: GUTTER },
});
