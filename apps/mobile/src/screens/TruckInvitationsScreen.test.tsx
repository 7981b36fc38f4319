import { fireEvent, screen } from '@testing-library/react-native';

import { ApiRefusal } from '../../test/api/ApiRefusal';
import {
  createFestival,
  FESTIVAL_DATES,
  FRIDAY,
  SATURDAY,
  SUNDAY,
} from '../../test/api/eventRoutes';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import { createAppearance, createId } from '../../test/factories';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';
import type { Appearance } from '../types/api.types';
import type { TruckParticipation } from '../types/event.types';

const ROUTE = '/trucks/{truck_id}/participations/{event_id}';
const event = createFestival();
const truckId = createId();

async function openInvitations(overrides: Partial<TruckParticipation> = {}) {
  const participation: TruckParticipation = {
    event,
    state: 'invited',
    declinedBy: null,
    dates: [],
    ...overrides,
  };
  inMemoryApi.on('get', '/trucks/{truck_id}/participations', () => ({
    results: [participation],
    nextCursor: null,
    invitationCount: 1,
  }));
  inMemoryApi.on('post', `${ROUTE}/accept`, () => {});
  await renderApp(await createSignedInDevice());
  await openScreen('TruckInvitations', { truckId });
  await screen.findByText(event.name);
  return participation;
}

function serveConflicts(conflictsByDate: Record<string, Appearance[]>) {
  inMemoryApi.on('get', `${ROUTE}/availability`, () => ({
    event,
    state: 'invited',
    requestedDates: [],
    days: FESTIVAL_DATES.map(date => ({
      date,
      isBooked: false,
      conflicts: conflictsByDate[date] ?? [],
    })),
  }));
}

async function pressControl(role: 'button' | 'radio', name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function listAcceptanceBodies() {
  const url = `/trucks/${truckId}/participations/${event.id}/accept`;
  return inMemoryApi.listRequests('post', url).map(request => request.body);
}

describe('TruckInvitationsScreen', () => {
  it('does not accept before each conflict is resolved', async () => {
    serveConflicts({ [SATURDAY]: [createAppearance()] });
    await openInvitations();
    await pressControl('button', 'Accept');

    await pressControl('button', 'Accept for 3 days');

    await screen.findByText('Choose one of the two');
    expect(listAcceptanceBodies()).toEqual([]);
  });

  it('accepts without a skipped day', async () => {
    serveConflicts({ [SATURDAY]: [createAppearance()] });
    await openInvitations();
    await pressControl('button', 'Accept');
    await pressControl('radio', 'Skip this day');

    await pressControl('button', 'Accept for 2 days');

    await screen.findByText('You’re in. 2 appearances added.');
    expect(listAcceptanceBodies()).toEqual([
      { dates: [FRIDAY, SUNDAY], replacedAppearanceIds: [] },
    ]);
  });

  it('resolves several conflicts at once', async () => {
    const conflicts = [
      createAppearance(),
      createAppearance(),
      createAppearance(),
    ] as const;
    serveConflicts({
      [FRIDAY]: [conflicts[0]],
      [SATURDAY]: [conflicts[1]],
      [SUNDAY]: [conflicts[2]],
    });
    await openInvitations();
    await pressControl('button', 'Accept');
    await pressControl('radio', 'Cancel my appearances');

    await pressControl('button', 'Accept for 3 days');

    await screen.findByText('You’re in. 3 appearances added.');
    expect(listAcceptanceBodies()).toEqual([
      {
        dates: FESTIVAL_DATES,
        replacedAppearanceIds: conflicts.map(({ id }) => id),
      },
    ]);
  });

  it('shows a conflict that arose while the form was open', async () => {
    serveConflicts({});
    await openInvitations();
    await pressControl('button', 'Accept');
    inMemoryApi.on('post', `${ROUTE}/accept`, () => {
      serveConflicts({ [SATURDAY]: [createAppearance()] });
      throw new ApiRefusal(409, { code: 'event_day_conflict' });
    });

    await pressControl('button', 'Accept for 3 days');

    expect(
      await screen.findByText('You’re already at Hauptplatz, 11:00–14:00.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['invited', 'Decline', 'decline'],
    ['accepted', 'Withdraw', 'withdraw'],
  ] as const)(
    'in state %s, %s ends the participation',
    async (state, label, action) => {
      const participation = await openInvitations({ state });
      inMemoryApi.on('post', `${ROUTE}/${action}`, () => {
        Object.assign(participation, {
          state: 'declined',
          declinedBy: 'operator',
        });
      });

      await pressControl('button', label);

      expect(await screen.findByText('You declined')).toBeOnTheScreen();
    },
  );

  it('offers no answer for a cancelled event', async () => {
    await openInvitations({ event: { ...event, status: 'cancelled' } });

    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });
});
