import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MAX_RADIUS_KM } from '../../constants/search.constants';
import { countActiveFilters, DEFAULT_FILTERS } from '../../domain/filters';
import { countDaysBetween } from '../../domain/time';
import type { DiscoveryResults } from '../../hooks/useDiscoveryResults';
import { useFilters } from '../../hooks/useFilters';
import { useFormatter } from '../../hooks/useFormatter';
import type { ButtonProps } from '../Button';

const WIDER_RADII_KM = [10, 25, MAX_RADIUS_KM];
const MAX_ACTION_COUNT = 2;
/** Further ahead, a weekday's name is ambiguous. */
const MAX_WEEKDAY_DISTANCE_DAYS = 6;

/** Returns the actions most likely to give an empty search some results. */
export function useEmptyResultActions({
  filters,
  nextDateWithTrucks,
  circle,
  today,
}: DiscoveryResults): ButtonProps[] {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const { updateFilters } = useFilters();
  const { formatDate } = useFormatter();
  const actions: ButtonProps[] = [];

  if (nextDateWithTrucks) {
    const { date, truckCount } = nextDateWithTrucks;
    const style =
      countDaysBetween(today, date) <= MAX_WEEKDAY_DISTANCE_DAYS
        ? 'weekday'
        : 'short';
    actions.push({
      label: t('empty.showDate', {
        date: formatDate(date, style),
        count: truckCount,
      }),
      onPress: () => updateFilters({ date }),
    });
  }

  if (
    filters.query !== '' ||
    countActiveFilters({ ...filters, radiusKm: null }) > 0
  ) {
    actions.push({
      label: t('empty.clearFilters'),
      onPress: () =>
        updateFilters({
          ...DEFAULT_FILTERS,
          date: filters.date,
          radiusKm: filters.radiusKm,
        }),
    });
  }

  const radiusKm = WIDER_RADII_KM.find(widerKm => widerKm > circle.radiusKm);
  if (radiusKm !== undefined) {
    actions.push({
      label: t('empty.widen', { radiusKm }),
      onPress: () => updateFilters({ radiusKm }),
    });
  }

  actions.push({
    label: t('empty.otherTown'),
    onPress: () => navigation.navigate('TownSearch', { purpose: 'browse' }),
  });
  return actions.slice(0, MAX_ACTION_COUNT);
}
