import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { inMemoryApi } from '../../../test/api/inMemoryApi';
import { offsetFromGraz, VIENNA } from '../../../test/factories';
import {
  createGeocodeResult,
  listRequestBodies,
  serveOperatorSchedule,
} from '../../../test/operatorSchedule';
import { pressControl } from '../../../test/press';
import { openScreen, renderApp } from '../../../test/renderApp';
import { createSignedInDevice } from '../../../test/signIn';

const NOT_FOUND_MESSAGE = 'Address not found – place the pin manually';
const LENDPLATZ = createGeocodeResult();
const VIENNA_RESULT = createGeocodeResult({ ...VIENNA, matchType: 'town' });

async function renderAddressField(results = []) {
  const { truck } = serveOperatorSchedule();
  inMemoryApi.on('get', '/geocode', () => results);
  inMemoryApi.on('post', '/geocode/nearest', () => ({ result: LENDPLATZ }));
  const device = await renderApp(await createSignedInDevice());
  await openScreen('EditAppearance', { truckId: truck.id });
  return device;
}

async function typeAddress(text) {
  const input = await screen.findByLabelText('Address');
  await act(async () => fireEvent.changeText(input, text));
}

async function saveForm() {
  await pressControl('Save');
  await screen.findByText('Appearance saved');
  return listRequestBodies('post', '/appearances')[0];
}

describe('AddressField', () => {
  it('saves the selected suggestion', async () => {
    await renderAddressField([LENDPLATZ]);
    await typeAddress('lendpl');

    await pressControl('Lendplatz 1, Graz, Styria, Austria');

    expect(await saveForm()).toMatchObject({
      address: LENDPLATZ.name,
      lat: LENDPLATZ.lat,
      lng: LENDPLATZ.lng,
    });
  });

  it('places the pin for a fully typed address', async () => {
    await renderAddressField([LENDPLATZ]);

    await typeAddress('lendplatz 1 graz');

    expect(
      await screen.findByRole('button', { name: 'Pin' }),
    ).toBeOnTheScreen();
  });

  it('saves a fully typed address in the spelling of the gazetteer', async () => {
    await renderAddressField([LENDPLATZ]);
    await typeAddress(' LENDPLATZ 1,  graz ');
    await screen.findByLabelText('Pin');

    expect(await saveForm()).toMatchObject({ address: LENDPLATZ.name });
  });

  it('removes the pin and the place name of a replaced address', async () => {
    await renderAddressField();
    await pressControl('Hauptplatz');

    await typeAddress('Feldweg 7');

    expect(screen.queryByRole('button', { name: 'Pin' })).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('');
  });

  it('does not save the centre of a town', async () => {
    await renderAddressField([VIENNA_RESULT]);
    await typeAddress('Feldweg 7, Wien');
    await pressControl(/^Wien, /);

    await pressControl('Save');

    expect(screen.getByText(NOT_FOUND_MESSAGE)).toBeOnTheScreen();
    expect(listRequestBodies('post', '/appearances')).toEqual([]);
  });

  it('saves the typed address with a pin placed in its town', async () => {
    await renderAddressField([VIENNA_RESULT]);
    await typeAddress('Feldweg 7, Wien');
    await screen.findByText(NOT_FOUND_MESSAGE);

    await pressControl('Place pin here');

    expect(await saveForm()).toMatchObject({
      address: 'Feldweg 7, Wien',
      lat: VIENNA.lat,
      lng: VIENNA.lng,
    });
  });

  it('offers the nearest address for a dragged pin', async () => {
    const position = offsetFromGraz(500);
    await renderAddressField();
    await pressControl('Hauptplatz');
    await act(async () =>
      fireEvent(
        screen.getByRole('button', { name: 'Pin' }),
        'dragEnd',
        position,
      ),
    );

    await pressControl('Use this address');

    expect(await saveForm()).toMatchObject({
      address: LENDPLATZ.name,
      ...position,
    });
  });

  it('replaces the address with the one at the device', async () => {
    await renderAddressField();
    await pressControl('Hauptplatz');

    await pressControl('Use my position');

    await waitFor(() =>
      expect(screen.getByLabelText('Address')).toHaveDisplayValue(
        LENDPLATZ.name,
      ),
    );
  });

  it('explains a denied location permission', async () => {
    const { dependencies } = await renderAddressField();
    dependencies.location.requestPermission.mockResolvedValue('blocked');

    await pressControl('Use my position');

    expect(
      screen.getByRole('button', { name: 'Open settings' }),
    ).toBeOnTheScreen();
  });
});
