import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { GroupedRow } from '../../components/GroupedRow';
import { IconButton } from '../../components/IconButton';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useServices } from '../../contexts/ServicesContext';
import { toLocalDate } from '../../domain/time';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import type { Schemas } from '../../types/api.types';

interface PasskeyRowProps {
  passkey: Schemas['Passkey'];
}

export function PasskeyRow({ passkey }: PasskeyRowProps) {
  const { t } = useTranslation(['account', 'common']);
  const { locale } = useDependencies();
  const { api } = useServices();
  const { formatDate } = useFormatter();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const { showErrorToast, showToast } = useToast();
  const removal = useMutation({
    mutationFn: () =>
      api.delete('/passkeys/{passkey_id}', {
        path: { passkey_id: passkey.id },
      }),
    onSuccess: () => showToast(t('passkeys.removed')),
    onError: showErrorToast,
  });

  function formatDay(instant: string): string {
    const date = toLocalDate(Date.parse(instant), locale.getTimezone());
    // No-break spaces keep the date on one line.
    return formatDate(date, 'dayMonthYearShort').replaceAll(' ', '\u00A0');
  }

  async function handleRemove() {
    const isConfirmed = await requestConfirmation({
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate();
    }
  }

  const creationDate = formatDay(passkey.createdAt);
  return (
    <GroupedRow
      icon={faKey}
      accent="orange"
      label={t('passkeys.name', { date: creationDate })}
      description={
        passkey.lastUsedAt
          ? t('passkeys.lastUsed', { date: formatDay(passkey.lastUsedAt) })
          : t('passkeys.neverUsed')
      }
      trailing={
        <IconButton
          icon={faTrash}
          label={t('passkeys.remove', { date: creationDate })}
          isDisabled={isOffline || removal.isPending}
          onPress={() => void handleRemove()}
        />
      }
    />
  );
}
