import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { MenuItemSummary } from '../../components/MenuItemSummary';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/layout.constants';
import type { Truck } from '../../types/api.types';

interface MenuSectionProps {
  truck: Truck;
}

export function MenuSection({ truck }: MenuSectionProps) {
  const { t } = useTranslation('profile');

  return (
    <View style={styles.section}>
      <SectionHeader title={t('sections.menu')} />
      {truck.menu.length === 0 && (
        <AppText color="secondaryText">{t('noMenu')}</AppText>
      )}
      {truck.menu.map((item, index) => (
        <View key={item.id} accessible style={styles.item}>
          {index > 0 && <Divider />}
          <MenuItemSummary item={item} currency={truck.currency} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.md },
  section: {
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
