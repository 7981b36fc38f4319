import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../test/api/ApiRefusal';
import {
  createFestival,
  createRosterEntry,
  FRIDAY,
  serveRoster,
  SUNDAY,
} from '../../test/api/eventRoutes';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';

const event = createFestival();

async function openEditEvent() {
  serveRoster(event, [createRosterEntry('Bao Bus')]);
  const device = await renderApp(await createSignedInDevice());
  await openScreen('EditEvent', { eventId: event.id });
  await screen.findByDisplayValue(event.name);
  return device;
}

function pickTime(label: RegExp, time: string) {
  fireEvent.press(screen.getByRole('button', { name: label }));
  fireEvent.changeText(screen.getByTestId('dateTimePicker'), time);
}

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

function listUpdates() {
  return inMemoryApi.listRequests('put', `/events/${event.id}`);
}

describe('EditEventScreen', () => {
  it('sends no opening hours for a closed day', async () => {
    inMemoryApi.on('put', '/events/{event_id}', () => event);
    await openEditEvent();
    fireEvent.press(
      screen.getByRole('switch', { name: 'Same hours every day' }),
    );
    fireEvent.press(screen.getByRole('switch', { name: 'Sat 16 January' }));

    pressSave();

    await waitFor(() =>
      expect(listUpdates()[0]?.body).toMatchObject({
        openingHours: [{ date: FRIDAY }, { date: SUNDAY }],
      }),
    );
  });

  it('saves no new hours unless the organiser confirms them for the trucks', async () => {
    const { dependencies } = await openEditEvent();
    dependencies.dialogs.showDialog.mockResolvedValue(null);
    pickTime(/^Closes/, '20:00');

    pressSave();

    await waitFor(() =>
      expect(dependencies.dialogs.showDialog).toHaveBeenCalledWith(
        expect.objectContaining({ title: 'Change the place or time?' }),
      ),
    );
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled(),
    );
    expect(listUpdates()).toEqual([]);
  });

  it('shows a refusal of the hours and keeps the input', async () => {
    inMemoryApi.on('put', '/events/{event_id}', () => {
      const code = 'opening_hours_overlap';
      throw new ApiRefusal(400, {
        code,
        fields: [{ field: 'openingHours', code, message: '' }],
      });
    });
    await openEditEvent();
    pickTime(/^Closes/, '20:00');

    pressSave();

    await screen.findByText('Each day must close before the next one opens');
    expect(
      screen.getByRole('button', { name: 'Closes, 20:00' }),
    ).toBeOnTheScreen();
  });
});
