import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import {
  buildTruckRequest,
  createTruckFormValues,
} from '../../domain/truckForm';
import { useEnsureTermsAccepted } from '../../hooks/useEnsureTermsAccepted';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import { useSaveTruck } from '../../hooks/useTruckWrites';
import type { OwnedTruck } from '../../types/api.types';

interface PublicationPromptProps {
  /** A draft or hidden truck. */
  truck: OwnedTruck;
}

export function PublicationPrompt({ truck }: PublicationPromptProps) {
  const { t } = useTranslation('trucks');
  const isOffline = useIsOffline();
  const ensureTermsAccepted = useEnsureTermsAccepted();
  const { showErrorToast } = useToast();
  const saveTruck = useSaveTruck(truck.id);

  async function handlePublish() {
    if (await ensureTermsAccepted()) {
      const values = createTruckFormValues(truck, truck.currency);
      saveTruck.mutate(buildTruckRequest({ ...values, isPublished: true }), {
        onError: showErrorToast,
      });
    }
  }

  if (truck.isRemovedByStaff) {
    return (
      <Notice tone="danger" icon={faBan} message={t('dashboard.removed')} />
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        icon={faEyeSlash}
        message={t('dashboard.unpublished')}
      />
      <Button
        label={t('dashboard.publish')}
        icon={faEye}
        variant="secondary"
        isBusy={saveTruck.isPending}
        isDisabled={isOffline}
        onPress={() => void handlePublish()}
      />
    </>
  );
}
