import { useTranslation } from 'react-i18next';

import { HeartButton } from '../../components/HeartButton';
import { TruckRow } from '../../components/TruckRow';
import { useServices } from '../../contexts/ServicesContext';
import { deriveAppearanceStatus } from '../../domain/appearanceStatus';
import { calculateDistanceKm } from '../../domain/distance';
import type { FollowedTruck } from '../../domain/followedTrucks';
import { getLocationName } from '../../domain/locationName';
import { toLocalDate } from '../../domain/time';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useSearchLocation } from '../../hooks/useSearchLocation';
import { useSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';

export function FollowedTruckRow({
  truck,
  nextAppearance: appearance,
  section,
  confirmedAtMs,
}: FollowedTruck) {
  const { t } = useTranslation('favourites');
  const { favourites } = useServices();
  const formatter = useFormatter();
  const nowMs = useNow();
  const searchLocation = useSearchLocation();
  const { radiusKm } = useSettings();
  const { showUndoToast } = useToast();

  function offerUndo() {
    showUndoToast(t('unfollowed', { name: truck.name }), () =>
      favourites.setFavourite(truck.id, true),
    );
  }

  const heart = <HeartButton truck={truck} onToggled={offerUndo} />;
  if (!appearance || !searchLocation) {
    return <TruckRow truck={truck} trailing={heart} />;
  }

  const { address, start, timezone } = appearance;
  const status = deriveAppearanceStatus(appearance, { nowMs, confirmedAtMs });
  const distanceKm = calculateDistanceKm(searchLocation, appearance);
  const dateLabel = formatter.formatRelativeDate(
    toLocalDate(Date.parse(start), timezone),
    toLocalDate(nowMs, timezone),
  );
  const isToday = section === 'today';
  const hasBadge = isToday || status.kind === 'cancelled';
  const distanceLabel = formatter.formatDistance(distanceKm);
  const hours = formatter.formatTimeRange(appearance);

  return (
    <TruckRow
      truck={truck}
      // Outside the search area a place's label is ambiguous; the address names the town.
      metadata={distanceKm > radiusKm ? address : getLocationName(appearance)}
      metadataSuffix={isToday ? hours : distanceLabel}
      badge={hasBadge ? { status, timezone, isShort: true } : undefined}
      detail={isToday ? distanceLabel : `${dateLabel} · ${hours}`}
      trailing={heart}
    />
  );
}
