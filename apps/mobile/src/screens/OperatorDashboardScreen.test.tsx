import { act, fireEvent, screen } from '@testing-library/react-native';

import { inMemoryApi } from '../../test/api/inMemoryApi';
import { createOwnedTruck, serveOwnedTrucks } from '../../test/api/truckRoutes';
import { setOffline } from '../../test/createDevice';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';

async function renderDashboard() {
  await renderApp(await createSignedInDevice());
  await openScreen('OperatorDashboard');
}

async function renderOfflineDashboard() {
  const device = await createSignedInDevice();
  setOffline(device, true);
  await renderApp(device);
  await openScreen('OperatorDashboard');
  return device;
}

describe('OperatorDashboardScreen', () => {
  it('invites a user without trucks to add one', async () => {
    serveOwnedTrucks();

    await renderDashboard();

    expect(
      await screen.findByRole('button', { name: 'Add your truck' }),
    ).toBeOnTheScreen();
  });

  it('says that it needs a connection after an offline start', async () => {
    await renderOfflineDashboard();

    expect(
      await screen.findByRole('heading', { name: 'You’re offline' }),
    ).toBeOnTheScreen();
  });

  it('loads the trucks on reconnect after an offline start', async () => {
    serveOwnedTrucks(createOwnedTruck({ name: 'Wok' }));
    const device = await renderOfflineDashboard();
    await screen.findByRole('heading', { name: 'You’re offline' });

    await act(async () => setOffline(device, false));

    expect(await screen.findByText('Wok')).toBeOnTheScreen();
  });

  it('shows the follower and upcoming counts', async () => {
    serveOwnedTrucks(
      createOwnedTruck({ followerCount: 214, upcomingAppearanceCount: 14 }),
    );

    await renderDashboard();

    expect(
      await screen.findByText('Published · 214 followers'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Appearances, 14 upcoming' }),
    ).toBeOnTheScreen();
  });

  it('lists the trucks of every page', async () => {
    inMemoryApi.on('get', '/account/trucks', ({ query }) =>
      query.cursor
        ? { results: [createOwnedTruck({ name: 'Wok' })], nextCursor: null }
        : { results: [createOwnedTruck()], nextCursor: 'next' },
    );

    await renderDashboard();

    expect(await screen.findByText('Wok')).toBeOnTheScreen();
  });

  it('publishes a draft', async () => {
    serveOwnedTrucks(createOwnedTruck({ status: 'draft' }));
    await renderDashboard();

    fireEvent.press(await screen.findByRole('button', { name: 'Publish' }));

    expect(
      await screen.findByText('Published · 0 followers'),
    ).toBeOnTheScreen();
  });

  it('does not offer to publish a truck that staff removed', async () => {
    serveOwnedTrucks(
      createOwnedTruck({ status: 'hidden', isRemovedByStaff: true }),
    );

    await renderDashboard();

    expect(await screen.findByText(/^Our team removed this/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
  });

  it('labels a truck that staff removed as removed', async () => {
    serveOwnedTrucks(
      createOwnedTruck({ status: 'hidden', isRemovedByStaff: true }),
    );

    await renderDashboard();

    expect(await screen.findByText(/^Removed · /)).toBeOnTheScreen();
  });
});
