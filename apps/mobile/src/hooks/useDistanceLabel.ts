import { useTranslation } from 'react-i18next';

import { estimateWalkingMinutes } from '../domain/distance';
import { useFormatter } from './useFormatter';

/** Returns a function that formats a distance, with the walking time where it is walkable. */
export function useDistanceLabel() {
  const { t } = useTranslation('discovery');
  const { formatDistance } = useFormatter();

  return (distanceKm: number, style: 'short' | 'long' = 'short'): string => {
    const distance = formatDistance(distanceKm);
    const minutes = estimateWalkingMinutes(distanceKm);
    return minutes === null
      ? distance
      : `${distance} · ${t(`walk.${style}`, { minutes })}`;
  };
}
