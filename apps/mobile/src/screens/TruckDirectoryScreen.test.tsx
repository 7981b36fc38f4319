import { act, fireEvent, screen } from '@testing-library/react-native';

import { inMemoryApi } from '../../test/api/inMemoryApi';
import { publishTruck, setOffline } from '../../test/createDevice';
import { createTruck } from '../../test/factories';
import { openScreen, renderApp } from '../../test/renderApp';

describe('TruckDirectoryScreen', () => {
  it('loads the next page at the end of the list', async () => {
    const firstPage = {
      results: [createTruck({ name: 'Bao Bus' })],
      nextCursor: 'next',
    };
    const secondPage = {
      results: [createTruck({ name: 'Zuckerwerk' })],
      nextCursor: null,
    };
    inMemoryApi.on('get', '/trucks', ({ query }) =>
      query.cursor ? secondPage : firstPage,
    );
    await renderApp();
    await openScreen('TruckDirectory');

    fireEvent(await screen.findByText('Bao Bus'), 'endReached');

    expect(await screen.findByText('Zuckerwerk')).toBeOnTheScreen();
  });

  it('falls back to the cached trucks while offline', async () => {
    publishTruck({ name: 'Bao Bus' });
    const device = await renderApp();
    await act(async () => setOffline(device, true));

    await openScreen('TruckDirectory');

    await screen.findByText(/Only trucks saved on this phone/);
    expect(screen.getByText('Bao Bus')).toBeOnTheScreen();
  });

  it('leaves out a hidden truck', async () => {
    const hiddenTruck = createTruck({ name: 'Bao Bus' });
    inMemoryApi.on('get', '/trucks', () => ({
      results: [hiddenTruck, createTruck({ name: 'Zuckerwerk' })],
      nextCursor: null,
    }));
    const { services } = await renderApp();
    await act(async () => services.settings.hideTruck(hiddenTruck));

    await openScreen('TruckDirectory');

    await screen.findByText('Zuckerwerk');
    expect(screen.queryByText('Bao Bus')).toBeNull();
  });
});
