import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useServices } from '../../contexts/ServicesContext';
import { useHiddenTruckIds } from '../../hooks/useHiddenTruckIds';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Truck } from '../../types/api.types';

interface ProfileNoticesProps {
  truck: Truck;
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

export function ProfileNotices({
  truck,
  hasRefreshFailed,
  onRetry,
}: ProfileNoticesProps) {
  const { t } = useTranslation(['profile', 'common']);
  const { settings } = useServices();
  const isOffline = useIsOffline();
  const isHidden = useHiddenTruckIds().has(truck.id);

  return (
    <>
      <OfflineBanner />
      {hasRefreshFailed && !isOffline && (
        <Notice
          tone="warning"
          message={t('refreshFailed')}
          action={{ label: t('common:actions.retry'), onPress: onRetry }}
        />
      )}
      {isHidden && (
        <Notice
          tone="neutral"
          icon={faEyeSlash}
          message={t('hidden', { name: truck.name })}
          action={{
            label: t('unhide'),
            onPress: () => settings.unhideTruck(truck.id),
          }}
        />
      )}
    </>
  );
}
