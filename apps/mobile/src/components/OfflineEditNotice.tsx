import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../hooks/useIsOffline';
import { Notice } from './Notice';

/** Explains why edit actions are disabled. Renders nothing while online. */
export function OfflineEditNotice() {
  const { t } = useTranslation();

  if (!useIsOffline()) {
    return null;
  }
  return (
    <Notice tone="neutral" icon={faCloud} message={t('offline.editBlocked')} />
  );
}
