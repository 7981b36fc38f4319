import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';
import { useTranslation } from 'react-i18next';

import { GroupedRow } from '../components/GroupedRow';
import { OfflineBanner } from '../components/OfflineBanner';
import { RowGroup } from '../components/RowGroup';
import { ScrollScreen } from '../components/Screen';
import { useSession } from '../hooks/useSession';
import type {
  RootStackScreenProps,
  SignedInRouteName,
} from '../types/navigation.types';
import { AccountCard } from './Account/AccountCard';
import { SignInCard } from './Account/SignInCard';

export function AccountScreen({ navigation }: RootStackScreenProps<'Account'>) {
  const { t } = useTranslation('account');
  const { account } = useSession();

  function openSignedInScreen(routeName: SignedInRouteName) {
    if (account) {
      navigation.navigate(routeName);
    } else {
      navigation.navigate('SignIn', { nextRouteName: routeName });
    }
  }

  return (
    <ScrollScreen>
      <OfflineBanner />
      {account ? <AccountCard email={account.email} /> : <SignInCard />}
      <RowGroup>
        <GroupedRow
          icon={faTruck}
          accent="orange"
          label={t('menu.myTrucks')}
          description={t('menu.myTrucksDescription')}
          onPress={() => openSignedInScreen('OperatorDashboard')}
        />
        <GroupedRow
          icon={faCalendarDays}
          accent="purple"
          label={t('menu.myEvents')}
          description={t('menu.myEventsDescription')}
          onPress={() => openSignedInScreen('OrganiserEvents')}
        />
      </RowGroup>
      <RowGroup>
        <GroupedRow
          icon={faGear}
          accent="grey"
          label={t('menu.settings')}
          description={t('menu.settingsDescription')}
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
