import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../../constants/layout.constants';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { getFullLocationName } from '../../../domain/locationName';
import type { Coordinates } from '../../../types/geo.types';
import type { RecentLocation } from '../../../types/schedule.types';
import { Chip } from '../../Chip';
import { Notice } from '../../Notice';
import { PermissionNotice } from '../../PermissionNotice';

const MAX_CHIP_WIDTH = 220;

type LocatingStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

interface LocationShortcutsProps {
  recentLocations: readonly RecentLocation[];
  onRecentLocationSelected: (location: RecentLocation) => void;
  onPositionFound: (position: Coordinates) => void;
}

export function LocationShortcuts({
  recentLocations,
  onRecentLocationSelected,
  onPositionFound,
}: LocationShortcutsProps) {
  const { t } = useTranslation('schedule');
  const { location } = useDependencies();
  const [status, setStatus] = useState<LocatingStatus>('idle');
  const isLocating = status === 'locating';

  async function locateDevice() {
    setStatus('locating');
    if ((await location.requestPermission()) !== 'granted') {
      setStatus('denied');
      return;
    }
    const position = await location.getPosition({ isPrecise: true });
    setStatus(position ? 'idle' : 'unavailable');
    if (position) {
      onPositionFound(position);
    }
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={faLocationArrow}
          label={t(isLocating ? 'address.locating' : 'address.useMyPosition')}
          isDisabled={isLocating}
          onPress={() => void locateDevice()}
        />
        {recentLocations.map(recent => (
          <View
            key={`${recent.address}\n${recent.placeLabel}`}
            style={styles.chip}
          >
            <Chip
              icon={faClockRotateLeft}
              label={getFullLocationName(recent)}
              onPress={() => onRecentLocationSelected(recent)}
            />
          </View>
        ))}
      </ScrollView>
      {status === 'denied' && (
        <PermissionNotice message={t('address.positionDenied')} />
      )}
      {status === 'unavailable' && (
        <Notice tone="warning" message={t('address.positionUnavailable')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -GUTTER },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
