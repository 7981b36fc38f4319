import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFestival, publishEvent } from '../../test/api/eventRoutes';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import { setOffline } from '../../test/createDevice';
import { createTruck, VIENNA } from '../../test/factories';
import { openScreen, renderApp } from '../../test/renderApp';
import { TruckLogoStack } from '../components/TruckLogoStack';

function createPage(name: string, nextCursor: string | null) {
  const event = createFestival({ name, lat: VIENNA.lat, lng: VIENNA.lng });
  return { results: [{ event, trucks: [], truckCount: 0 }], nextCursor };
}

describe('EventsScreen', () => {
  it('lists a nearby event with its days and truck count while offline', async () => {
    publishEvent(createFestival(), [createTruck(), createTruck()]);
    const device = await renderApp();
    await act(async () => setOffline(device, true));

    await openScreen('Tabs', { screen: 'Events' });

    expect(
      await screen.findByRole('button', {
        name: /Street Food Market, Fri 15 Jan – Sun 17 Jan.*2 trucks/,
      }),
    ).toBeOnTheScreen();
  });

  it('leads from an empty area to the events everywhere', async () => {
    inMemoryApi.on('get', '/events', () => createPage('Wiener Festival', null));
    await renderApp();
    await openScreen('Tabs', { screen: 'Events' });

    fireEvent.press(await screen.findByText('Show events everywhere'));

    expect(await screen.findByText('Wiener Festival')).toBeOnTheScreen();
  });

  it('loads the next page of events everywhere', async () => {
    inMemoryApi.on('get', '/events', ({ query }) =>
      query.cursor ? createPage('Second', null) : createPage('First', 'next'),
    );
    await renderApp();
    await openScreen('Tabs', { screen: 'Events' });
    fireEvent.press(screen.getByRole('radio', { name: 'Everywhere' }));

    fireEvent(await screen.findByText('First'), 'endReached');

    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });

  it('names a server error as the cause when nothing is saved', async () => {
    const device = await renderApp();
    inMemoryApi.fault = 'serverError';
    await act(async () => device.services.location.selectHomeTown(VIENNA));

    await openScreen('Tabs', { screen: 'Events' });

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  });

  it('does not claim that an area without saved data has no events', async () => {
    const device = await renderApp();
    await act(async () => setOffline(device, true));
    await act(async () => device.services.location.selectHomeTown(VIENNA));

    await openScreen('Tabs', { screen: 'Events' });

    expect(
      await screen.findByText('No saved events for this area'),
    ).toBeOnTheScreen();
  });

  it('omits a hidden truck from the count of a nearby event', async () => {
    const hiddenTruck = createTruck();
    publishEvent(createFestival(), [hiddenTruck, createTruck()]);
    const { services } = await renderApp();
    await act(async () => services.settings.hideTruck(hiddenTruck));

    await openScreen('Tabs', { screen: 'Events' });

    expect(await screen.findByText('1 truck')).toBeOnTheScreen();
  });

  it('omits a hidden truck from the count when the preview does not name it', async () => {
    const event = createFestival();
    const hiddenTruck = createTruck();
    publishEvent(event, [hiddenTruck]);
    inMemoryApi.on('get', '/events', () => ({
      results: [{ event, trucks: [createTruck()], truckCount: 6 }],
      nextCursor: null,
    }));
    const { services } = await renderApp();
    await act(async () => services.settings.hideTruck(hiddenTruck));
    await openScreen('Tabs', { screen: 'Events' });

    fireEvent.press(await screen.findByText('Everywhere'));

    expect(await screen.findByText('5 trucks')).toBeOnTheScreen();
  });

  it('omits the logo of a hidden truck', async () => {
    const hiddenTruck = createTruck();
    const otherTruck = createTruck();
    publishEvent(createFestival(), [hiddenTruck, otherTruck]);
    const { services } = await renderApp();
    await act(async () => services.settings.hideTruck(hiddenTruck));

    await openScreen('Tabs', { screen: 'Events' });

    // The logos are decorative, so they have no role or label.
    expect(screen.UNSAFE_getByType(TruckLogoStack).props.trucks).toEqual([
      otherTruck,
    ]);
  });
});
