import { faBroom } from '@fortawesome/free-solid-svg-icons/faBroom';
import { faDatabase } from '@fortawesome/free-solid-svg-icons/faDatabase';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { GroupedRow } from '../../components/GroupedRow';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../contexts/ServicesContext';
import { useSnapshot } from '../../hooks/useCachedRecords';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Measuring reads the whole cache, so it runs only after the cache has changed. */
function useCacheSizeBytes(): number | undefined {
  const { cache, followedTrucks } = useServices();
  const lastSyncAtMs = useSnapshot()?.lastSyncAtMs;
  const { confirmedAtMs } = useStore(followedTrucks.store);

  return useQuery({
    queryKey: ['cacheSize', lastSyncAtMs, confirmedAtMs],
    queryFn: cache.measureSizeBytes,
    placeholderData: keepPreviousData,
  }).data;
}

export function CacheSection() {
  const { t } = useTranslation('settings');
  const { cache, refreshData } = useServices();
  const { formatNumber } = useFormatter();
  const sizeBytes = useCacheSizeBytes();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();

  function formatSize(bytes: number): string {
    return bytes < BYTES_PER_MEGABYTE
      ? t('cache.kilobytes', { size: formatNumber(bytes / BYTES_PER_KILOBYTE) })
      : t('cache.megabytes', {
          size: formatNumber(bytes / BYTES_PER_MEGABYTE, 1),
        });
  }

  async function handleClear() {
    const isConfirmed =
      !isOffline ||
      (await requestConfirmation({
        title: t('cache.offlineTitle'),
        message: t('cache.offlineMessage'),
        confirmLabel: t('cache.clear'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      cache.clearCache();
      showToast(t('cache.cleared'));
      await refreshData();
    }
  }

  return (
    <RowGroup title={t('cache.title')} footer={t('cache.description')}>
      <GroupedRow
        icon={faDatabase}
        accent="grey"
        label={t('cache.size')}
        value={sizeBytes === undefined ? undefined : formatSize(sizeBytes)}
      />
      <GroupedRow
        icon={faBroom}
        accent="red"
        isDestructive
        label={t('cache.clear')}
        onPress={() => void handleClear()}
      />
    </RowGroup>
  );
}
