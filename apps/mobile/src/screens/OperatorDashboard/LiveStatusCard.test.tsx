import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../../test/api/ApiRefusal';
import { inMemoryApi } from '../../../test/api/inMemoryApi';
import { serveOwnedTrucks } from '../../../test/api/truckRoutes';
import { setOffline } from '../../../test/createDevice';
import { createAppearance, createId, TODAY } from '../../../test/factories';
import {
  listRequestBodies,
  serveOperatorSchedule,
} from '../../../test/operatorSchedule';
import { pressControl } from '../../../test/press';
import { openScreen, renderApp } from '../../../test/renderApp';
import { createSignedInDevice } from '../../../test/signIn';
import { MINUTE_MS } from '../../constants/time.constants';

let schedule;

beforeEach(() => {
  schedule = serveOperatorSchedule();
});

async function renderDashboard() {
  const device = await renderApp(await createSignedInDevice());
  await openScreen('OperatorDashboard');
  return device;
}

function listChanges({ id }) {
  return listRequestBodies('patch', `/appearances/${id}/live-status`);
}

describe('LiveStatusCard', () => {
  it('is absent for a truck that staff removed', async () => {
    schedule.addEntry();
    serveOwnedTrucks({
      ...schedule.truck,
      status: 'hidden',
      isRemovedByStaff: true,
    });
    const { services } = await renderDashboard();

    await screen.findByText(/^Our team removed this truck/);
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));

    expect(screen.queryByRole('button', { name: 'Sold out' })).toBeNull();
  });

  it.each([
    ['We’re here', 'isCheckedIn'],
    ['Sold out', 'isSoldOut'],
    ['End now', 'isEnded'],
  ])('reverses "%s" on Undo', async (label, key) => {
    const entry = schedule.addEntry();
    await renderDashboard();
    await pressControl(label);

    await pressControl('Undo');

    await waitFor(() =>
      expect(listChanges(entry)).toEqual([{ [key]: true }, { [key]: false }]),
    );
  });

  it('restores the previous delay on Undo', async () => {
    const entry = schedule.addEntry({
      start: '2027-01-12T12:30:00+01:00',
      delayMinutes: 15,
    });
    await renderDashboard();
    await pressControl('Running late, 60 minutes', 'checkbox');

    await pressControl('Undo');

    await waitFor(() =>
      expect(listChanges(entry)).toEqual([
        { delayMinutes: 60 },
        { delayMinutes: 15 },
      ]),
    );
  });

  it('counts a delay from now once the start has passed', async () => {
    const entry = schedule.addEntry({ start: '2027-01-12T10:00:00+01:00' });
    await renderDashboard();

    await pressControl('Running late, 30 minutes', 'checkbox');

    await screen.findByText('Guests now expect you at 12:30');
    expect(listChanges(entry)).toEqual([{ delayMinutes: 150 }]);
  });

  it('cancels the whole day with Cancel today', async () => {
    schedule.addEntry();
    await renderDashboard();

    await pressControl('Cancel today');

    await screen.findByRole('button', { name: 'Undo' });
    expect(listRequestBodies('post', '/holidays')).toMatchObject([
      { startDate: TODAY, endDate: TODAY },
    ]);
  });

  it('shows the time of the check-in', async () => {
    schedule.addEntry({ checkedInAt: '2027-01-12T10:04:00Z' });

    await renderDashboard();

    expect(await screen.findByText('Here since 11:04')).toBeOnTheScreen();
  });

  it('moves on to the next appearance when one ends', async () => {
    schedule.addEntry({ end: '2027-01-12T12:01:00+01:00' });
    await renderDashboard();
    await screen.findByText('Today 11:00–12:01');
    schedule.entries = [];
    schedule.addEntry({
      start: '2027-01-13T11:00:00+01:00',
      end: '2027-01-13T14:00:00+01:00',
    });

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(await screen.findByText('Tomorrow 11:00–14:00')).toBeOnTheScreen();
  });

  it('explains a refusal', async () => {
    schedule.addEntry();
    inMemoryApi.on('patch', '/appearances/{appearance_id}/live-status', () => {
      throw new ApiRefusal(409, { code: 'appearance_not_live' });
    });
    await renderDashboard();

    await pressControl('Sold out');

    expect(
      await screen.findByText(/is cancelled, over or not due/),
    ).toBeOnTheScreen();
  });

  it('disables its actions offline', async () => {
    schedule.addEntry();
    const device = await renderDashboard();
    await screen.findByRole('button', { name: 'Sold out' });

    await act(async () => setOffline(device, true));

    expect(screen.getByRole('button', { name: 'Sold out' })).toBeDisabled();
  });

  it('extends a series that is about to end', async () => {
    schedule.endingSeries.push(schedule.addEntry({ seriesId: createId() }));
    inMemoryApi.on('post', '/series/{series_id}/extend', () => ({
      appearances: [createAppearance(), createAppearance()],
    }));
    await renderDashboard();

    await pressControl('Extend');

    expect(await screen.findByText('2 appearances added')).toBeOnTheScreen();
  });
});
