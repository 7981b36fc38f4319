import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faNewspaper } from '@fortawesome/free-solid-svg-icons/faNewspaper';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GroupedRow } from '../../components/GroupedRow';
import { RowGroup } from '../../components/RowGroup';
import { useInvitationCount } from '../../hooks/useParticipations';
import type { OwnedTruck } from '../../types/api.types';

interface TruckLinksProps {
  truck: OwnedTruck;
}

export function TruckLinks({ truck }: TruckLinksProps) {
  const { t } = useTranslation('trucks');
  const navigation = useNavigation();
  const invitationCount = useInvitationCount(truck.id);
  const routeParams = { truckId: truck.id };

  return (
    <RowGroup>
      <GroupedRow
        label={t('dashboard.appearances')}
        icon={faCalendarDays}
        accent="blue"
        value={t('dashboard.upcomingCount', {
          value: truck.upcomingAppearanceCount,
        })}
        onPress={() => navigation.navigate('Appearances', routeParams)}
      />
      <GroupedRow
        label={t('dashboard.postNews')}
        icon={faNewspaper}
        accent="purple"
        onPress={() => navigation.navigate('PostNews', routeParams)}
      />
      <GroupedRow
        label={t('dashboard.menu')}
        icon={faUtensils}
        accent="orange"
        value={t('dashboard.dishCount', { count: truck.menu.length })}
        onPress={() => navigation.navigate('TruckMenu', routeParams)}
      />
      <GroupedRow
        label={t('dashboard.invitations')}
        icon={faEnvelope}
        accent="green"
        badge={
          invitationCount > 0
            ? t('dashboard.newCount', { value: invitationCount })
            : undefined
        }
        onPress={() => navigation.navigate('TruckInvitations', routeParams)}
      />
      <GroupedRow
        label={t('form.editTitle')}
        icon={faPen}
        accent="grey"
        onPress={() => navigation.navigate('EditTruck', routeParams)}
      />
    </RowGroup>
  );
}
