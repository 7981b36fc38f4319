import { screen, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../test/api/ApiRefusal';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import { createId } from '../../test/factories';
import {
  listRequestBodies,
  pickValue,
  serveOperatorSchedule,
} from '../../test/operatorSchedule';
import { pressControl } from '../../test/press';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';

const MENU_BUTTON = /^Actions for Tue,? 12 January/;

let schedule;

beforeEach(() => {
  schedule = serveOperatorSchedule();
});

async function renderCalendar() {
  const device = await renderApp(await createSignedInDevice());
  await openScreen('Appearances', { truckId: schedule.truck.id });
  return device;
}

describe('AppearancesScreen', () => {
  it('lists an appearance once it is saved', async () => {
    await renderCalendar();
    await screen.findByText('No appearances yet');
    await pressControl('Add appearance');
    await pressControl('Hauptplatz');

    await pressControl('Save');

    expect(
      await screen.findByRole('button', {
        name: /11:00–14:00, Hauptplatz, Open$/,
      }),
    ).toBeOnTheScreen();
  });

  it('offers a retry when loading fails', async () => {
    inMemoryApi.on('get', '/trucks/{truck_id}/calendar', () => {
      throw new ApiRefusal(429, { code: 'throttled' });
    });

    await renderCalendar();

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });

  it('undoes a cancellation from its toast', async () => {
    schedule.addEntry();
    await renderCalendar();
    await pressControl(MENU_BUTTON);
    await pressControl('Cancel appearance');

    await pressControl('Undo');

    await screen.findByText('Cancellation undone');
    const [{ id }] = listRequestBodies('post', '/cancellations');
    expect(
      inMemoryApi.listRequests('delete', `/cancellations/${id}`),
    ).toHaveLength(1);
  });

  it('deletes nothing unless confirmed', async () => {
    const entry = schedule.addEntry();
    const { dependencies } = await renderCalendar();
    dependencies.dialogs.showDialog.mockResolvedValue(null);
    await pressControl(MENU_BUTTON);

    await pressControl('Delete');

    await waitFor(() =>
      expect(dependencies.dialogs.showDialog).toHaveBeenCalled(),
    );
    expect(
      inMemoryApi.listRequests('delete', `/appearances/${entry.id}`),
    ).toEqual([]);
  });

  it('deletes this and following appearances of a series', async () => {
    const entry = schedule.addEntry({ seriesId: createId() });
    const { dependencies } = await renderCalendar();
    dependencies.dialogs.showDialog.mockResolvedValue('following');
    await pressControl(MENU_BUTTON);

    await pressControl('Delete');

    await screen.findByText('Deleted');
    expect(
      inMemoryApi.listRequests('delete', `/appearances/${entry.id}`),
    ).toMatchObject([{ query: { scope: 'following' } }]);
  });

  it('duplicates an appearance to the next day', async () => {
    schedule.addEntry({ note: 'Card only' });
    await renderCalendar();
    await pressControl(MENU_BUTTON);
    await pressControl('Duplicate');

    await pressControl('Save');

    await screen.findByText('Appearance saved');
    expect(listRequestBodies('post', '/appearances')).toMatchObject([
      { start: '2027-01-13T10:00:00.000Z', note: 'Card only' },
    ]);
  });

  it('cancels the dates of a holiday', async () => {
    await renderCalendar();
    await pressControl('Holiday');
    await pickValue('First day', '2027-02-01');

    await pressControl('Cancel appearances');

    await screen.findByText('3 appearances cancelled');
    expect(listRequestBodies('post', '/holidays')).toMatchObject([
      { startDate: '2027-02-01', endDate: '2027-02-07' },
    ]);
  });

  it('repeats the id of a holiday whose reply was lost', async () => {
    await renderCalendar();
    await pressControl('Holiday');
    inMemoryApi.fault = 'droppedReply';
    await pressControl('Cancel appearances');
    await screen.findByText(/can’t reach the server/);
    inMemoryApi.fault = null;

    await pressControl('Cancel appearances');

    const bodies = listRequestBodies('post', '/holidays');
    expect(bodies.slice(3)).toEqual([bodies[0]]);
  });
});
