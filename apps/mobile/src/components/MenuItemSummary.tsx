import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout.constants';
import { ALLERGENS } from '../constants/menu.constants';
import { useFormatter } from '../hooks/useFormatter';
import type { Currency, MenuItem } from '../types/api.types';
import { AppText } from './AppText';
import { Badge } from './Badge';

interface MenuItemSummaryProps {
  item: MenuItem;
  currency: Currency;
}

export function MenuItemSummary({ item, currency }: MenuItemSummaryProps) {
  const { t } = useTranslation(['menu', 'common']);
  const { formatPrice } = useFormatter();
  const color = item.isSoldOut ? 'secondaryText' : 'text';
  const allergens = ALLERGENS.filter(name => item.allergens.includes(name))
    .map(name => t(`allergens.${name}`))
    .join(', ');

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={styles.titleRow}>
          <AppText variant="rowTitle" color={color} style={styles.name}>
            {item.name}
          </AppText>
          {(item.dietaryTags.length > 0 || item.isSoldOut) && (
            <View style={styles.badges}>
              {item.isSoldOut && <Badge label={t('soldOut')} icon={faBan} />}
              {item.dietaryTags.map(tag => (
                <Badge
                  key={tag}
                  label={t(`common:dietaryTags.${tag}`)}
                  tone="success"
                />
              ))}
            </View>
          )}
        </View>
        <AppText
          variant="rowTitle"
          color={color}
          isTabular
          isStruckThrough={item.isSoldOut}
        >
          {formatPrice(item.priceMinor, currency)}
        </AppText>
      </View>
      {item.description !== '' && (
        <AppText variant="metadata">{item.description}</AppText>
      )}
      {allergens !== '' && (
        <AppText variant="metadata">{t('contains', { allergens })}</AppText>
      )}
    </View>
  );
}

/** Below this width for the name, the price moves to a line of its own. */
const MIN_TITLE_WIDTH = 140;

const styles = StyleSheet.create({
  summary: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  titleRow: {
    flexGrow: 1,
    flexBasis: MIN_TITLE_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  name: { flexShrink: 1 },
  badges: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
});
