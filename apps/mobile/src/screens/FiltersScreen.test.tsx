import { act, screen } from '@testing-library/react-native';

import { publishTruck } from '../../test/createDevice';
import { createMenuItem } from '../../test/factories';
import { pressControl } from '../../test/press';
import { openScreen, renderApp } from '../../test/renderApp';
import { DEFAULT_FILTERS } from '../domain/filters';

async function renderFilters(filters = {}) {
  const { services } = await renderApp();
  await act(async () => services.filters.updateFilters(filters));
  await openScreen('Filters');
  return services;
}

describe('FiltersScreen', () => {
  it('counts the trucks that the selection finds', async () => {
    publishTruck({ menu: [createMenuItem({ dietaryTags: ['halal'] })] });
    publishTruck({ menu: [createMenuItem()] });
    await renderFilters();

    await pressControl('Halal', 'checkbox');

    expect(
      screen.getByRole('button', { name: 'Apply · 1 truck' }),
    ).toBeOnTheScreen();
  });

  it('changes nothing when closed without Apply', async () => {
    const { filters } = await renderFilters();
    await pressControl('At events', 'switch');

    await pressControl('Close');

    expect(filters.store.getState()).toEqual(DEFAULT_FILTERS);
  });

  it('applies a radius without changing the default radius', async () => {
    const { filters, settings } = await renderFilters();
    await pressControl('Increase radius');

    await pressControl(/^Apply/);

    expect(filters.store.getState().radiusKm).toBe(11);
    expect(settings.store.getState().radiusKm).toBe(10);
  });

  it('switches the date to today with "Open now"', async () => {
    await renderFilters({ date: '2027-01-13' });
    await pressControl('Open now', 'switch');

    await pressControl(/^Apply/);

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
    await pressControl('Reset');

    await pressControl(/^Apply/);

    expect(filters.store.getState()).toEqual(DEFAULT_FILTERS);
  });
});
