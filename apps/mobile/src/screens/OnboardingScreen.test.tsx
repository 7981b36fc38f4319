import { fireEvent, screen } from '@testing-library/react-native';

import { inMemoryApi } from '../../test/api/inMemoryApi';
import { createDevice } from '../../test/createDevice';
import { GRAZ } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function searchHomeTown(query) {
  pressButton('Choose home town');
  fireEvent.changeText(
    await screen.findByPlaceholderText('Search for a town'),
    query,
  );
}

describe('OnboardingScreen', () => {
  it('opens the map at the position once location is allowed', async () => {
    await renderApp(createDevice());

    pressButton('Use my location');

    expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
  });

  it('leads to the system settings when location is blocked', async () => {
    const { dependencies } = await renderApp(createDevice());
    dependencies.location.requestPermission.mockResolvedValue('blocked');

    pressButton('Use my location');
    fireEvent.press(
      await screen.findByRole('button', { name: 'Open settings' }),
    );

    expect(dependencies.urlOpener.openSystemSettings).toHaveBeenCalled();
  });

  it('says so when the position is unavailable', async () => {
    const { dependencies } = await renderApp(createDevice());
    dependencies.location.getPosition.mockResolvedValue(null);

    pressButton('Use my location');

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
    fireEvent.press(
      await screen.findByRole('button', { name: 'Graz, Styria, Austria' }),
    );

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
