import { faFileArrowDown } from '@fortawesome/free-solid-svg-icons/faFileArrowDown';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GroupedRow } from '../../components/GroupedRow';
import { RowGroup } from '../../components/RowGroup';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';
import { OnlineActionRow } from './OnlineActionRow';
import { useAccountActions } from './useAccountActions';

export function AccountSection() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { account } = useSession();
  const isOffline = useIsOffline();
  const actions = useAccountActions();

  if (!account) {
    return (
      <RowGroup title={t('title')} footer={t('menu.signedOutMessage')}>
        <GroupedRow
          icon={faUser}
          label={t('signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup
      title={t('title')}
      footer={isOffline ? t('offlineActions') : undefined}
    >
      <GroupedRow
        icon={faUser}
        label={t('menu.signedIn')}
        description={account.email}
      />
      <OnlineActionRow
        icon={faFileArrowDown}
        accent="green"
        label={t('export.action')}
        isBusy={actions.isExporting}
        onPress={actions.exportData}
      />
      <GroupedRow
        icon={faRightFromBracket}
        accent="grey"
        label={t('signOut.action')}
        trailing={null}
        onPress={() => void actions.signOut()}
      />
      <OnlineActionRow
        isDestructive
        icon={faTrash}
        accent="red"
        label={t('deletion.action')}
        isBusy={actions.isDeleting}
        onPress={() => void actions.deleteAccount()}
      />
    </RowGroup>
  );
}
