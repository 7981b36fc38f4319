import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../test/api/ApiRefusal';
import {
  createFestival,
  createRosterEntry,
  SATURDAY,
  serveRoster,
} from '../../test/api/eventRoutes';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import { setOffline } from '../../test/createDevice';
import { pressControl } from '../../test/press';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';
import { navigationRef } from '../navigation/navigationRef';

const event = createFestival();

async function openManageEvent(
  profile?: Parameters<typeof createSignedInDevice>[0],
) {
  const device = await renderApp(await createSignedInDevice(profile));
  await openScreen('ManageEvent', { eventId: event.id });
  await screen.findByText(event.name);
  return device;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('ManageEventScreen', () => {
  it('counts the confirmed trucks per day', async () => {
    serveRoster(event, [
      createRosterEntry('Bao Bus'),
      createRosterEntry('Bohnenbus', { dates: [SATURDAY] }),
      createRosterEntry('Grünzeug', { state: 'requested' }),
    ]);

    await openManageEvent();

    expect(
      screen.getByText('Trucks: 1 on Fri · 2 on Sat · 1 on Sun'),
    ).toBeOnTheScreen();
  });

  it('filters the trucks by state', async () => {
    serveRoster(event, [
      createRosterEntry('Bao Bus'),
      createRosterEntry('Bohnenbus', { state: 'invited', dates: [] }),
    ]);
    await openManageEvent();

    fireEvent.press(screen.getByRole('checkbox', { name: '1 invited' }));

    expect(screen.getByText('Bohnenbus')).toBeOnTheScreen();
    expect(screen.queryByText('Bao Bus')).toBeNull();
  });

  it('counts an accepted request as confirmed', async () => {
    const entry = createRosterEntry('Bao Bus', { state: 'requested' });
    serveRoster(event, [entry]);
    inMemoryApi.on(
      'post',
      '/events/{event_id}/participations/{truck_id}/accept',
      () => {
        entry.state = 'accepted';
      },
    );
    await openManageEvent();

    pressButton('Accept Bao Bus');

    expect(
      await screen.findByRole('checkbox', { name: '1 confirmed' }),
    ).toBeOnTheScreen();
  });

  it('explains a request that was withdrawn in the meantime', async () => {
    const response = serveRoster(event, [
      createRosterEntry('Bao Bus', { state: 'requested' }),
    ]);
    inMemoryApi.on(
      'post',
      '/events/{event_id}/participations/{truck_id}/accept',
      () => {
        response.roster = [];
        throw new ApiRefusal(404, { code: 'participation_not_found' });
      },
    );
    await openManageEvent();

    pressButton('Accept Bao Bus');

    await screen.findByText('This invitation or request has been withdrawn.');
    expect(await screen.findByText('No trucks yet')).toBeOnTheScreen();
  });

  it('does not publish a draft when the terms are declined', async () => {
    serveRoster({ ...event, status: 'draft' });
    const { dependencies } = await openManageEvent({ termsAcceptedAt: null });
    dependencies.dialogs.showDialog.mockResolvedValue(null);

    await act(async () => pressButton('Publish event'));

    expect(dependencies.dialogs.showDialog).toHaveBeenCalledTimes(1);
    expect(
      inMemoryApi.listRequests('post', `/events/${event.id}/publish`),
    ).toEqual([]);
  });

  it('offers no more invitations after the event is cancelled', async () => {
    const response = serveRoster(event);
    inMemoryApi.on('post', '/events/{event_id}/cancel', () => {
      response.event = { ...event, status: 'cancelled' };
      return response.event;
    });
    await openManageEvent();
    pressButton('More actions');

    pressButton('Cancel event');

    await screen.findByText('Cancelled');
    expect(screen.queryByRole('button', { name: 'Invite trucks' })).toBeNull();
  });

  it('blocks answers while offline', async () => {
    serveRoster(event, [createRosterEntry('Bao Bus', { state: 'requested' })]);
    const device = await openManageEvent();

    await act(async () => setOffline(device, true));

    await waitFor(() =>
      expect(
        screen.getByRole('button', { name: 'Accept Bao Bus' }),
      ).toBeDisabled(),
    );
  });

  it('leaves another screen open when the deletion of a draft finishes late', async () => {
    serveRoster({ ...event, status: 'draft' });
    let finishDeletion;
    inMemoryApi.on(
      'delete',
      '/events/{event_id}',
      () => new Promise(resolve => (finishDeletion = resolve)),
    );
    await openManageEvent();
    await pressControl('More actions');
    await pressControl('Delete draft');
    await waitFor(() => expect(finishDeletion).toBeDefined());
    await act(async () => navigationRef.goBack());
    await openScreen('Settings');

    await act(async () => finishDeletion());

    expect(navigationRef.getCurrentRoute()?.name).toBe('Settings');
  });
});
