import { act, screen } from '@testing-library/react-native';

import { createOwnedTruck, serveOwnedTrucks } from '../../test/api/truckRoutes';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';
import { navigationRef } from './navigationRef';

async function expireSessionWhileEditing() {
  const truck = createOwnedTruck({ name: 'Secret Draft', status: 'draft' });
  serveOwnedTrucks(truck);
  const { services } = await renderApp(await createSignedInDevice());
  await openScreen('Account');
  await openScreen('OperatorDashboard');
  await openScreen('EditTruck', { truckId: truck.id });
  await screen.findByDisplayValue(truck.name);
  await act(() => services.session.endSession('expired'));
  return truck;
}

describe('the end of a session', () => {
  it("hides the account's data", async () => {
    const truck = await expireSessionWhileEditing();

    expect(screen.queryByDisplayValue(truck.name)).not.toBeOnTheScreen();
  });

  it('keeps the screens that need no account', async () => {
    await expireSessionWhileEditing();

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Account' },
    ]);
  });
});
