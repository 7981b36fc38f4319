import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { GroupedRow } from '../../components/GroupedRow';
import { RowGroup } from '../../components/RowGroup';
import { ACCOUNT_QUERY_KEY } from '../../constants/query.constants';
import { useServices } from '../../contexts/ServicesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import { PasskeyCeremonyError } from '../../services/account.service';
import { OnlineActionRow } from './OnlineActionRow';
import { PasskeyRow } from './PasskeyRow';

export function PasskeysSection() {
  const { t } = useTranslation(['account', 'common']);
  const { account, api } = useServices();
  const isOffline = useIsOffline();
  const { showErrorToast, showToast } = useToast();
  const passkeys = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'passkeys'],
    queryFn: () => api.get('/passkeys'),
  });
  const creation = useMutation({
    mutationFn: account.addPasskey,
    onSuccess: passkey => {
      if (passkey) {
        showToast(t('passkeys.added'));
      }
    },
    onError: error =>
      error instanceof PasskeyCeremonyError
        ? showToast(t('passkeys.creationFailed'), { isError: true })
        : showErrorToast(error),
  });

  return (
    <RowGroup
      title={t('passkeys.title')}
      footer={t(isOffline ? 'passkeys.offline' : 'passkeys.description')}
    >
      {passkeys.isLoadingError && !isOffline && (
        <GroupedRow
          label={t('passkeys.loadFailed')}
          value={t('common:actions.retry')}
          onPress={() => void passkeys.refetch()}
        />
      )}
      {passkeys.data?.map(passkey => (
        <PasskeyRow key={passkey.id} passkey={passkey} />
      ))}
      <OnlineActionRow
        icon={faPlus}
        label={t('passkeys.add')}
        isBusy={creation.isPending || (passkeys.isPending && !isOffline)}
        onPress={creation.mutate}
      />
    </RowGroup>
  );
}
