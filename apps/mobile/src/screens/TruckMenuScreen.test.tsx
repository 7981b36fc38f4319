import { fireEvent, screen } from '@testing-library/react-native';

import { createOwnedTruck, serveOwnedTrucks } from '../../test/api/truckRoutes';
import { createMenuItem } from '../../test/factories';
import { pressControl } from '../../test/press';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';

async function renderMenu(overrides?) {
  const truck = createOwnedTruck(overrides);
  serveOwnedTrucks(truck);
  await renderApp(await createSignedInDevice());
  await openScreen('TruckMenu', { truckId: truck.id });
}

async function addDish(price) {
  await pressControl('Add dish');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Classic');
  fireEvent.changeText(screen.getByLabelText('Price'), price);
  await pressControl('Save');
}

describe('TruckMenuScreen', () => {
  it('adds a dish whose price has a decimal comma', async () => {
    await renderMenu();

    await addDish('9,50');

    expect(await screen.findByText('€9.50')).toBeOnTheScreen();
  });

  it('refuses decimals in a currency without them', async () => {
    await renderMenu({ currency: 'ISK' });

    await addDish('9,50');

    expect(
      await screen.findByText('Enter a price such as 950'),
    ).toBeOnTheScreen();
  });

  it('marks a dish as sold out', async () => {
    await renderMenu({ menu: [createMenuItem()] });
    await pressControl('Actions for Classic');

    await pressControl('Mark as sold out');

    expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  });

  it('removes a dish', async () => {
    await renderMenu({ menu: [createMenuItem()] });
    await pressControl('Actions for Classic');

    await pressControl('Remove');

    expect(await screen.findByText('What do you serve?')).toBeOnTheScreen();
  });

  it('saves a new order', async () => {
    await renderMenu({
      menu: [createMenuItem(), createMenuItem({ name: 'Fries' })],
    });
    await pressControl('Reorder');
    await pressControl('Move Fries up');

    await pressControl('Save order');

    const buttons = await screen.findAllByRole('button', {
      name: /^Actions for/,
    });
    expect(buttons[0]).toHaveAccessibleName('Actions for Fries');
  });

  it('disables adding at 60 dishes', async () => {
    await renderMenu({
      menu: Array.from({ length: 60 }, () => createMenuItem()),
    });

    await screen.findByText('60 of 60 dishes');

    expect(screen.getByLabelText('Add dish')).toBeDisabled();
  });
});
