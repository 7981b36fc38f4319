import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../test/api/ApiRefusal';
import {
  createFestival,
  FESTIVAL_DATES,
  publishEvent,
  SATURDAY,
} from '../../test/api/eventRoutes';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import { setOffline } from '../../test/createDevice';
import { createTruck } from '../../test/factories';
import { openScreen, renderApp } from '../../test/renderApp';

const event = createFestival();

async function openEventDetail() {
  const device = await renderApp();
  await openScreen('EventDetail', { eventId: event.id });
  return device;
}

describe('EventDetailScreen', () => {
  it('shows the cached line-up while offline', async () => {
    publishEvent(event, [createTruck({ name: 'Bao Bus' })]);
    const device = await renderApp();
    await act(async () => setOffline(device, true));

    await openScreen('EventDetail', { eventId: event.id });

    expect(
      await screen.findByRole('button', { name: /^Bao Bus/ }),
    ).toBeOnTheScreen();
  });

  it('omits a hidden truck from the count in the heading', async () => {
    const hiddenTruck = createTruck();
    publishEvent(event, [hiddenTruck, createTruck()]);
    const { services } = await openEventDetail();

    await act(async () => services.settings.hideTruck(hiddenTruck));

    expect(await screen.findByText(/Jan · 1 truck$/)).toBeOnTheScreen();
  });

  it('filters the line-up by day', async () => {
    inMemoryApi.on('get', '/events/{event_id}', () => ({
      event,
      lineup: [
        { truck: createTruck({ name: 'Bao Bus' }), dates: [SATURDAY] },
        { truck: createTruck({ name: 'Bohnenbus' }), dates: FESTIVAL_DATES },
      ],
    }));
    await openEventDetail();

    fireEvent.press(await screen.findByRole('radio', { name: 'Fri' }));

    expect(screen.getByText('Bohnenbus')).toBeOnTheScreen();
    expect(screen.queryByText('Bao Bus')).toBeNull();
  });

  it('announces no line-up for an event that is over', async () => {
    inMemoryApi.on('get', '/events/{event_id}', () => ({
      event: { ...event, endsAt: '2027-01-11T00:00:00+01:00' },
      lineup: [],
    }));

    await openEventDetail();

    expect(await screen.findByText('No trucks are listed')).toBeOnTheScreen();
  });

  it('opens the map app at the event', async () => {
    publishEvent(event);
    const { dependencies } = await openEventDetail();

    fireEvent.press(await screen.findByRole('button', { name: 'Navigate' }));

    expect(dependencies.urlOpener.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('47.070700,15.438200'),
    );
  });

  it('shares a link to the event', async () => {
    publishEvent(event);
    const { dependencies } = await openEventDetail();
    fireEvent.press(
      await screen.findByRole('button', { name: 'More actions' }),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    await waitFor(() =>
      expect(dependencies.shareSheet.shareText).toHaveBeenCalledWith({
        title: event.name,
        message: expect.stringContaining(
          `foodtruckfinder://events/${event.id}`,
        ),
      }),
    );
  });

  it('replaces Navigate with a notice for a cancelled event', async () => {
    inMemoryApi.on('get', '/events/{event_id}', () => ({
      event: { ...event, status: 'cancelled' },
      lineup: [],
    }));

    await openEventDetail();

    await screen.findByText('This event has been cancelled.');
    expect(screen.queryByRole('button', { name: 'Navigate' })).toBeNull();
  });

  it('reports a removed event although it is still cached', async () => {
    publishEvent(event);
    inMemoryApi.on('get', '/events/{event_id}', () => {
      throw new ApiRefusal(404, { code: 'not_found' });
    });

    await openEventDetail();

    expect(
      await screen.findByText('This event is no longer available'),
    ).toBeOnTheScreen();
  });
});
