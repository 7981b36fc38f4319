import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../Notice';
import { useFieldTracker } from '../FormScrollView';

interface NearestAddressOfferProps {
  address: string;
  onAccept: () => void;
}

/** Scrolls into view once, since it appears below the map. */
export function NearestAddressOffer({
  address,
  onAccept,
}: NearestAddressOfferProps) {
  const { t } = useTranslation('schedule');
  const tracker = useFieldTracker();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (viewRef.current) {
      const stopTracking = tracker?.trackFocusedField(viewRef.current);
      stopTracking?.();
    }
  }, [tracker]);

  return (
    <View ref={viewRef} collapsable={false}>
      <Notice
        icon={faLocationDot}
        message={t('address.nearest', { address })}
        action={{ label: t('address.useNearest'), onPress: onAccept }}
      />
    </View>
  );
}
