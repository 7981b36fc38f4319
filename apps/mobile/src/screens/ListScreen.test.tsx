import { act, fireEvent, screen } from '@testing-library/react-native';

import { inMemoryApi } from '../../test/api/inMemoryApi';
import { publishTruck, setOffline } from '../../test/createDevice';
import {
  createMenuItem,
  createTruck,
  offsetFromGraz,
} from '../../test/factories';
import { pressControl } from '../../test/press';
import { openScreen, renderApp } from '../../test/renderApp';

const THURSDAY = {
  start: '2027-01-14T11:00:00+01:00',
  end: '2027-01-14T14:00:00+01:00',
};

async function renderList() {
  const device = await renderApp();
  await openScreen('Tabs', { screen: 'List' });
  return device;
}

function typeQuery(query) {
  fireEvent.changeText(
    screen.getByPlaceholderText('Trucks, dishes or places'),
    query,
  );
}

describe('ListScreen', () => {
  it('shows a dish, its price and the walking time in a row', async () => {
    publishTruck({ menu: [createMenuItem()] }, offsetFromGraz(450));

    await renderList();

    expect(
      await screen.findByLabelText(
        'Murburger, Hauptplatz · Classic €9.50, Open · until 14:00, 450 m · 7 min',
      ),
    ).toBeOnTheScreen();
  });

  it('omits the walking time from 2 km on', async () => {
    publishTruck({}, offsetFromGraz(2300));

    await renderList();

    expect(await screen.findByText('2.3 km')).toBeOnTheScreen();
  });

  it('strikes a cancelled appearance through', async () => {
    publishTruck(
      {},
      { status: 'cancelled', cancelledAt: '2027-01-12T09:00:00+01:00' },
    );

    await renderList();

    expect(await screen.findByText('Murburger')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  it('lists the directory’s other matches below the day’s', async () => {
    publishTruck({ name: 'Döner Express' });
    inMemoryApi.on('get', '/trucks', () => ({
      results: [
        createTruck({ name: 'Döner Berlin' }),
        ...inMemoryApi.records.trucks,
      ],
      nextCursor: null,
    }));
    await renderList();

    typeQuery('doner');

    await screen.findByText('More trucks matching “doner”');
    expect(
      screen.getAllByText(/^Döner/).map(name => name.props.children),
    ).toEqual(['Döner Express', 'Döner Berlin']);
  });

  it('leads from an empty day to the next one with trucks', async () => {
    publishTruck({}, THURSDAY);
    await renderList();

    await pressControl('Show Thursday · 1 truck');

    expect(await screen.findByText('Murburger')).toBeOnTheScreen();
  });

  it('leads from an empty radius to a wider one', async () => {
    publishTruck({}, offsetFromGraz(15_000));
    await renderList();

    await pressControl('Widen to 25 km');

    expect(await screen.findByText('Murburger')).toBeOnTheScreen();
  });

  it('says that a date beyond the cache has no saved data while offline', async () => {
    const device = await renderList();
    await act(async () => setOffline(device, true));
    await pressControl('Change date: Today');
    await pressControl('Pick a date', 'radio');

    fireEvent.changeText(
      await screen.findByTestId('dateTimePicker'),
      '2027-03-01',
    );

    expect(
      await screen.findByText('No saved data for this date'),
    ).toBeOnTheScreen();
  });

  it('loads the trucks on Retry after a server error', async () => {
    publishTruck();
    inMemoryApi.fault = 'serverError';
    await renderList();
    await screen.findByText('That didn’t load');
    inMemoryApi.fault = null;

    await pressControl('Retry');

    expect(await screen.findByText('Murburger')).toBeOnTheScreen();
  });
});
