import { fireEvent, screen } from '@testing-library/react-native';

import { inMemoryApi } from '../../test/api/inMemoryApi';
import { createDevice } from '../../test/createDevice';
import { GRAZ } from '../../test/factories';
import { pressControl } from '../../test/press';
import { renderApp } from '../../test/renderApp';

async function searchHomeTown(query) {
  await pressControl('Choose home town');
  fireEvent.changeText(
    await screen.findByPlaceholderText('Search for a town'),
    query,
  );
}

describe('OnboardingScreen', () => {
  it('opens the map at the position once location is allowed', async () => {
    await renderApp(createDevice());

    await pressControl('Use my location');

    expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
  });

  it('leads to the system settings when location is blocked', async () => {
    const { dependencies } = await renderApp(createDevice());
    dependencies.location.requestPermission.mockResolvedValue('blocked');

    await pressControl('Use my location');
    await pressControl('Open settings');

    expect(dependencies.urlOpener.openSystemSettings).toHaveBeenCalled();
  });

  it('says so when the position is unavailable', async () => {
    const { dependencies } = await renderApp(createDevice());
    dependencies.location.getPosition.mockResolvedValue(null);

    await pressControl('Use my location');

    expect(
      await screen.findByText(/We couldn’t find your position/),
    ).toBeOnTheScreen();
  });

  it('opens the map at the chosen home town', async () => {
    inMemoryApi.on('get', '/geocode', () => [
      { ...GRAZ, region: 'Styria', matchType: 'town' },
    ]);
    await renderApp(createDevice());

    await searchHomeTown('graz');
    await pressControl('Graz, Styria, Austria');

    expect(await screen.findByText('Graz · 10 km')).toBeOnTheScreen();
  });

  it('names a query that matches no town', async () => {
    inMemoryApi.on('get', '/geocode', () => []);
    await renderApp(createDevice());

    await searchHomeTown('Grxz');

    expect(
      await screen.findByText('No town found for “Grxz”'),
    ).toBeOnTheScreen();
  });

  it('explains a town search that cannot reach the server', async () => {
    inMemoryApi.fault = 'unreachable';
    await renderApp(createDevice());

    await searchHomeTown('Graz');

    expect(
      await screen.findByText(/We can’t reach the server/),
    ).toBeOnTheScreen();
  });
});
