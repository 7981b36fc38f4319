import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFestival,
  createRosterEntry,
  serveRoster,
} from '../../test/api/eventRoutes';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import { publishTruck } from '../../test/createDevice';
import { createTruck } from '../../test/factories';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';

const event = createFestival();

async function openInviteTrucks() {
  inMemoryApi.on('post', '/events/{event_id}/invitations', () => {});
  const device = await renderApp(await createSignedInDevice());
  await openScreen('InviteTrucks', { eventId: event.id });
  return device;
}

function getInvitationBody() {
  return inMemoryApi.listRequests('post', `/events/${event.id}/invitations`)[0]
    ?.body;
}

describe('InviteTrucksScreen', () => {
  it('keeps the selection across a search', async () => {
    const nearbyTruck = publishTruck({ name: 'Bao Bus' }).truck;
    const distantTruck = createTruck({ name: 'Zuckerwerk' });
    inMemoryApi.on('get', '/trucks', () => ({
      results: [distantTruck],
      nextCursor: null,
    }));
    serveRoster(event);
    await openInviteTrucks();
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Bao Bus' }));
    fireEvent.changeText(
      screen.getByLabelText('Search by name or food'),
      'zucker',
    );
    fireEvent.press(
      await screen.findByRole('checkbox', { name: 'Zuckerwerk' }),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Invite 2 trucks' }));

    await screen.findByText('2 trucks invited');
    expect(getInvitationBody()).toEqual({
      truckIds: [nearbyTruck.id, distantTruck.id],
    });
  });

  it('selects all except the trucks that were already asked', async () => {
    const { truck } = publishTruck({ name: 'Bao Bus' });
    serveRoster(event, [
      createRosterEntry('', { truck: publishTruck().truck, state: 'invited' }),
      createRosterEntry('', { truck: publishTruck().truck, state: 'declined' }),
    ]);
    await openInviteTrucks();
    fireEvent.press(await screen.findByRole('button', { name: /^Select/ }));

    fireEvent.press(screen.getByRole('button', { name: 'Invite 1 truck' }));

    await screen.findByText('1 truck invited');
    expect(getInvitationBody()).toEqual({ truckIds: [truck.id] });
  });

  it('does not offer a hidden truck near the event', async () => {
    const { truck } = publishTruck({ name: 'Bao Bus' });
    publishTruck();
    serveRoster(event);
    const { services } = await openInviteTrucks();
    await screen.findByRole('checkbox', { name: 'Bao Bus' });

    await act(async () => services.settings.hideTruck(truck));

    expect(
      screen.queryByRole('checkbox', { name: 'Bao Bus' }),
    ).not.toBeOnTheScreen();
  });
});
