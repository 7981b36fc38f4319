import { act, fireEvent, screen } from '@testing-library/react-native';

import { inMemoryApi } from '../../test/api/inMemoryApi';
import { publishTruck, setOffline } from '../../test/createDevice';
import { createEvent, offsetFromGraz, VIENNA } from '../../test/factories';
import { pressControl } from '../../test/press';
import { renderApp } from '../../test/renderApp';

const EARLIER_TODAY = '2027-01-12T11:30:00+01:00';

function getCamera() {
  return JSON.parse(screen.getByTestId('map').props.accessibilityValue.text);
}

describe('MapScreen', () => {
  it('lists every truck of a numbered pin', async () => {
    publishTruck({ name: 'Murburger' });
    publishTruck({ name: 'Bohnenbus' }, offsetFromGraz(10));
    publishTruck({ name: 'Bao Bus' }, offsetFromGraz(900));
    await renderApp();

    await pressControl('2 trucks at Hauptplatz');

    expect(
      screen
        .getAllByLabelText(/^Follow /)
        .map(heart => heart.props.accessibilityLabel),
    ).toEqual(['Follow Murburger', 'Follow Bohnenbus']);
  });

  it('centres the selected pin above the sheet', async () => {
    const position = offsetFromGraz(300, 400);
    publishTruck({}, position);
    await renderApp();

    await pressControl(/^Murburger: /);

    expect(getCamera().center.lng).toBeCloseTo(position.lng);
    expect(getCamera().center.lat).toBeLessThan(position.lat);
  });

  it('splits a zoom cluster when it is pressed', async () => {
    publishTruck({ name: 'Murburger' }, offsetFromGraz(8000));
    publishTruck({ name: 'Bohnenbus' }, offsetFromGraz(8100));
    await renderApp();

    await pressControl('2 trucks in this area, zoom in');

    expect(await screen.findByLabelText(/^Bohnenbus: /)).toBeOnTheScreen();
  });

  it('counts neither sold-out nor cancelled trucks as open', async () => {
    publishTruck();
    publishTruck({}, { soldOutAt: EARLIER_TODAY });
    publishTruck({}, { status: 'cancelled', cancelledAt: EARLIER_TODAY });

    await renderApp();

    expect(await screen.findByText('1 open near you')).toBeOnTheScreen();
  });

  it('updates a pin as time passes', async () => {
    publishTruck({}, { end: '2027-01-12T12:31:00+01:00' });
    await renderApp();
    await screen.findByLabelText('Murburger: Open · until 12:31');

    await act(() => jest.advanceTimersByTimeAsync(61_000));

    expect(
      screen.getByLabelText('Murburger: Closes in 30 min'),
    ).toBeOnTheScreen();
  });

  it('shows an event that has no trucks yet', async () => {
    inMemoryApi.records.events.push(createEvent({ name: 'Night Market' }));
    await renderApp();

    await pressControl('Night Market, Event');

    expect(screen.getByText(/No trucks have been announced/)).toBeOnTheScreen();
  });

  it('copies the address when no map app opens', async () => {
    publishTruck();
    const { dependencies } = await renderApp();
    dependencies.urlOpener.openUrl.mockRejectedValue(new Error('No handler'));
    await pressControl(/^Murburger: /);

    await pressControl('Navigate');

    expect(await screen.findByText(/Address copied/)).toBeOnTheScreen();
    expect(dependencies.clipboard.setText).toHaveBeenCalledWith(
      'Hauptplatz 1, Graz',
    );
  });

  it('moves to another town without changing the home town', async () => {
    inMemoryApi.on('get', '/geocode', () => [
      { ...VIENNA, region: '', matchType: 'town' },
    ]);
    const { services } = await renderApp();
    await pressControl(/^Change location/);
    await pressControl('Another town', 'radio');
    fireEvent.changeText(
      await screen.findByPlaceholderText('Search for a town'),
      'Wien',
    );

    await pressControl('Wien, Austria');

    await screen.findByText('Wien · 10 km');
    expect(getCamera().center.lng).toBeCloseTo(VIENNA.lng);
    expect(services.settings.store.getState().homeTown.name).toBe('Graz');
  });

  it('says that an uncached area has no saved data while offline', async () => {
    const device = await renderApp();

    await act(async () => {
      setOffline(device, true);
      device.services.location.selectOtherTown(VIENNA);
    });

    expect(
      await screen.findByText('No saved data for this area'),
    ).toBeOnTheScreen();
  });

  it('explains a refused permission after "Show my position"', async () => {
    const { dependencies } = await renderApp();
    dependencies.location.requestPermission.mockResolvedValue('blocked');

    await pressControl('Show my position');

    expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
  });
});
