import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { listDistinctTrucks } from '../../domain/listings';
import { useSearchResults } from '../../hooks/useSearchResults';
import type { Coordinates } from '../../types/geo.types';
import type { Filters } from '../../types/listing.types';

interface ApplyButtonProps {
  center: Coordinates;
  filters: Filters;
  onPress: () => void;
}

/** Shows how many trucks `filters` find, once that is known. */
export function ApplyButton({ center, filters, onPress }: ApplyButtonProps) {
  const { t } = useTranslation('discovery');
  const { listings, availability } = useSearchResults(center, filters);
  const label =
    availability === 'complete'
      ? t('filters.applyWithCount', {
          count: listDistinctTrucks(listings).length,
        })
      : t('filters.apply');

  return <Button label={label} onPress={onPress} />;
}
