import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../test/api/ApiRefusal';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import { setOffline } from '../../test/createDevice';
import { createAppearance, createEvent, createId } from '../../test/factories';
import {
  listRequestBodies,
  pickValue,
  serveOperatorSchedule,
} from '../../test/operatorSchedule';
import { pressControl } from '../../test/press';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';

let schedule;

beforeEach(() => {
  schedule = serveOperatorSchedule();
});

async function renderForm(params = {}) {
  const device = await renderApp(await createSignedInDevice());
  await openScreen('EditAppearance', { truckId: schedule.truck.id, ...params });
  return device;
}

async function renderFormAtHauptplatz() {
  const device = await renderForm();
  await pressControl('Hauptplatz');
  return device;
}

function createOverlapRefusal(conflictingDates) {
  const code = 'appearance_overlap';
  return new ApiRefusal(409, {
    code,
    fields: [{ field: 'start', code, message: '' }],
    details: { conflictingDates },
  });
}

function refuseSeriesUnlessSkipped(date) {
  inMemoryApi.on('post', '/series', ({ body }) => {
    if (!body.skipDates.includes(date)) {
      throw createOverlapRefusal([date]);
    }
    return { appearances: [createAppearance(), createAppearance()] };
  });
}

describe('EditAppearanceScreen', () => {
  it('sends the times in the timezone of the pin', async () => {
    inMemoryApi.on('post', '/geocode/timezone', () => ({
      timezone: 'Europe/Lisbon',
    }));
    await renderFormAtHauptplatz();

    await pressControl('Save');

    await screen.findByText('Appearance saved');
    expect(listRequestBodies('post', '/appearances')).toMatchObject([
      { start: '2027-01-12T11:00:00.000Z', end: '2027-01-12T14:00:00.000Z' },
    ]);
  });

  it('blocks an end before the start', async () => {
    await renderFormAtHauptplatz();
    await pickValue('End', '10:00');

    await pressControl('Save');

    expect(screen.getByText('End must be after start')).toBeOnTheScreen();
    expect(listRequestBodies('post', '/appearances')).toEqual([]);
  });

  it('saves overnight hours with Ends next day', async () => {
    await renderFormAtHauptplatz();
    await pickValue('End', '02:00');
    await pressControl('Ends next day', 'switch');

    await pressControl('Save');

    await screen.findByText('Appearance saved');
    expect(listRequestBodies('post', '/appearances')).toMatchObject([
      { end: '2027-01-13T01:00:00.000Z' },
    ]);
  });

  it('shows a refused overlap until the date changes', async () => {
    inMemoryApi.on('post', '/appearances', () => {
      throw createOverlapRefusal(['2027-01-12']);
    });
    await renderFormAtHauptplatz();
    await pressControl('Save');
    const message = await screen.findByText(/already has an appearance/);

    await pickValue('Date', '2027-01-13');

    expect(message).not.toBeOnTheScreen();
  });

  it('skips a conflicting date of a series on request', async () => {
    refuseSeriesUnlessSkipped('2027-01-26');
    const { dependencies } = await renderFormAtHauptplatz();
    await pressControl('Repeat weekly', 'switch');
    await pickValue('Repeat until', '2027-01-26');

    await pressControl('Save 3 appearances');

    expect(await screen.findByText('2 appearances saved')).toBeOnTheScreen();
    expect(dependencies.dialogs.showDialog).toHaveBeenCalledWith(
      expect.objectContaining({
        message: expect.stringContaining('26 January'),
      }),
    );
  });

  it('stays open when skipping is declined', async () => {
    refuseSeriesUnlessSkipped('2027-01-26');
    const { dependencies } = await renderFormAtHauptplatz();
    dependencies.dialogs.showDialog.mockResolvedValue(null);
    await pressControl('Repeat weekly', 'switch');

    await pressControl('Save 12 appearances');

    await waitFor(() =>
      expect(dependencies.dialogs.showDialog).toHaveBeenCalled(),
    );
    expect(listRequestBodies('post', '/series')).toHaveLength(1);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      'Hauptplatz 1, Graz',
    );
  });

  it('continues with the next day after saving', async () => {
    await renderFormAtHauptplatz();
    await pressControl('Save');

    await pressControl('Add next day');

    expect(
      await screen.findByRole('button', { name: /^Date, Wed,? 13 January/ }),
    ).toBeOnTheScreen();
  });

  it('sends the scope chosen for an appearance of a series', async () => {
    const appearance = schedule.addEntry({ seriesId: createId() });
    const { dependencies } = await renderForm({ appearance });
    dependencies.dialogs.showDialog.mockResolvedValue('following');
    await pickValue('End', '15:00');

    await pressControl('Save');

    await screen.findByText('Changes saved');
    expect(
      listRequestBodies('put', `/appearances/${appearance.id}`),
    ).toMatchObject([{ scope: 'following' }]);
  });

  it('offers accepted events only', async () => {
    const createResult = (state, name) => ({
      state,
      declinedBy: null,
      dates: [],
      event: createEvent({ name }),
    });
    inMemoryApi.on('get', '/trucks/{truck_id}/participations', () => ({
      results: [
        createResult('accepted', 'Night Market'),
        createResult('invited', 'Spring Fair'),
      ],
      nextCursor: null,
      invitationCount: 1,
    }));
    await renderForm();

    await pressControl('Event, No event');

    expect(
      screen.getByRole('radio', { name: 'Night Market' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Spring Fair')).not.toBeOnTheScreen();
  });

  it('blocks saving offline and keeps the entry', async () => {
    const device = await renderFormAtHauptplatz();

    await act(async () => setOffline(device, true));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      'Hauptplatz 1, Graz',
    );
  });
});
