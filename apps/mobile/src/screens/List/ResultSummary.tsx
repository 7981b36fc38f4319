import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  GUTTER,
  ICON_SIZES,
  SIZES,
  SPACING,
} from '../../constants/layout.constants';

interface ResultSummaryProps {
  truckCount: number;
}

/** The number of results and the link to the directory. */
export function ResultSummary({ truckCount }: ResultSummaryProps) {
  const { t } = useTranslation(['discovery', 'common']);
  const navigation = useNavigation();

  return (
    <View style={styles.summary}>
      <AppText variant="metadata" aria-live="polite" style={styles.count}>
        {truckCount > 0 && t('common:truckCount', { count: truckCount })}
      </AppText>
      <Touchable
        aria-label={t('directory.title')}
        onPress={() => navigation.navigate('TruckDirectory')}
        style={styles.link}
      >
        <AppText variant="label" color="primary">
          {t('directory.title')}
        </AppText>
        <Icon icon={faChevronRight} size={ICON_SIZES.xs} color="primary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER },
  count: { flex: 1 },
  link: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
  },
});
