import { act, fireEvent, screen } from '@testing-library/react-native';

import { publishTruck } from '../../test/createDevice';
import { createMenuItem } from '../../test/factories';
import { openScreen, renderApp } from '../../test/renderApp';
import { DEFAULT_FILTERS } from '../domain/filters';

async function renderFilters(filters = {}) {
  const { services } = await renderApp();
  await act(async () => services.filters.updateFilters(filters));
  await openScreen('Filters');
  return services;
}

async function pressControl(role, name) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

describe('FiltersScreen', () => {
  it('counts the trucks that the selection finds', async () => {
    publishTruck({ menu: [createMenuItem({ dietaryTags: ['halal'] })] });
    publishTruck({ menu: [createMenuItem()] });
    await renderFilters();

    await pressControl('checkbox', 'Halal');

    expect(
      screen.getByRole('button', { name: 'Apply · 1 truck' }),
    ).toBeOnTheScreen();
  });

  it('changes nothing when closed without Apply', async () => {
    const { filters } = await renderFilters();
    await pressControl('switch', 'At events');

    await pressControl('button', 'Close');

    expect(filters.store.getState()).toEqual(DEFAULT_FILTERS);
  });

  it('applies a radius without changing the default radius', async () => {
    const { filters, settings } = await renderFilters();
    await pressControl('button', 'Increase radius');

    await pressControl('button', /^Apply/);

    expect(filters.store.getState().radiusKm).toBe(11);
    expect(settings.store.getState().radiusKm).toBe(10);
  });

  it('switches the date to today with "Open now"', async () => {
    await renderFilters({ date: '2027-01-13' });
    await pressControl('switch', 'Open now');

    await pressControl('button', /^Apply/);

    expect(
      await screen.findByLabelText('Change date: Today'),
    ).toBeOnTheScreen();
  });

  it('clears every filter with Reset', async () => {
    const { filters } = await renderFilters({
      categories: ['coffee'],
      dietaryTags: ['vegan'],
      isFavouritesOnly: true,
      radiusKm: 5,
    });
    await pressControl('button', 'Reset');

    await pressControl('button', /^Apply/);

    expect(filters.store.getState()).toEqual(DEFAULT_FILTERS);
  });
});
