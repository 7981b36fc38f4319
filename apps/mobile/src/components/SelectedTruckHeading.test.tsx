import { screen } from '@testing-library/react-native';

import { createOwnedTruck, serveOwnedTrucks } from '../../test/api/truckRoutes';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';

async function renderPostForm(truck) {
  await renderApp(await createSignedInDevice());
  await openScreen('PostNews', { truckId: truck.id });
  await screen.findByPlaceholderText(`What’s new at ${truck.name}?`);
}

describe('SelectedTruckHeading', () => {
  it('names the selected truck when the operator owns several', async () => {
    const truck = createOwnedTruck({ name: 'Bohnenbus' });
    serveOwnedTrucks(createOwnedTruck({ name: 'Bao Bus' }), truck);

    await renderPostForm(truck);

    expect(
      screen.getByRole('heading', { name: 'Bohnenbus' }),
    ).toBeOnTheScreen();
  });

  it('is absent when the operator owns one truck', async () => {
    const truck = createOwnedTruck({ name: 'Bohnenbus' });
    serveOwnedTrucks(truck);

    await renderPostForm(truck);

    expect(screen.queryByRole('heading', { name: 'Bohnenbus' })).toBeNull();
  });
});
