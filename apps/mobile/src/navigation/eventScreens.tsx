import type { TFunction } from 'i18next';

import { EditEventScreen } from '../screens/EditEventScreen';
import { EventDaysScreen } from '../screens/EventDaysScreen';
import { InviteTrucksScreen } from '../screens/InviteTrucksScreen';
import { ManageEventScreen } from '../screens/ManageEventScreen';
import { OrganiserEventsScreen } from '../screens/OrganiserEventsScreen';
import { TruckInvitationsScreen } from '../screens/TruckInvitationsScreen';
import { RootStack } from './RootStack';

const ns = 'events';

export function renderEventScreens(t: TFunction) {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="OrganiserEvents"
        component={OrganiserEventsScreen}
        options={{ title: t('organised.title', { ns }) }}
      />
      <RootStack.Screen
        name="ManageEvent"
        component={ManageEventScreen}
        options={{ title: t('manage.title', { ns }) }}
      />
      <RootStack.Screen
        name="EditEvent"
        component={EditEventScreen}
        options={({ route }) => ({
          title: t(route.params.eventId ? 'form.editTitle' : 'form.newTitle', {
            ns,
          }),
        })}
      />
      <RootStack.Screen
        name="InviteTrucks"
        component={InviteTrucksScreen}
        options={{ title: t('invite.title', { ns }) }}
      />
      <RootStack.Screen
        name="TruckInvitations"
        component={TruckInvitationsScreen}
        options={{ title: t('invitations.title', { ns }) }}
      />
      <RootStack.Screen
        name="EventDays"
        component={EventDaysScreen}
        options={{ title: t('days.title', { ns }) }}
      />
    </RootStack.Group>
  );
}
