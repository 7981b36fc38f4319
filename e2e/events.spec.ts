import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { FoodEvent, Truck } from '../apps/mobile/src/types/api.types';
import type { EventDetail } from '../apps/mobile/src/types/event.types';
import { listEmails, type Account } from './support/Account';
import { createAppearance, createTruck, HAUPTPLATZ } from './support/arrange';
import { expect, test } from './support/fixtures';
import {
  getButton,
  openCalendar,
  openDashboard,
  openTab,
  pickValue,
} from './support/screens';

const EVENT_NAME = 'Street Food Market';
const [FRIDAY, SATURDAY, SUNDAY] = ['2027-06-18', '2027-06-19', '2027-06-20'];

/** Creates a published event at Hauptplatz from Friday to Sunday, 11:00-22:00. */
function createFestival(organiser: Account): Promise<FoodEvent> {
  return organiser.send('POST', '/events', {
    id: randomUUID(),
    name: EVENT_NAME,
    status: 'published',
    ...HAUPTPLATZ,
    startDate: FRIDAY,
    endDate: SUNDAY,
    openingHours: [FRIDAY, SATURDAY, SUNDAY].map(date => ({
      date,
      opensAt: '11:00',
      closesAt: '22:00',
    })),
  });
}

async function inviteTruck(organiser: Account, event: FoodEvent, truck: Truck) {
  await organiser.send('POST', `/events/${event.id}/invitations`, {
    truckIds: [truck.id],
  });
}

async function acceptInvitation(
  operator: Account,
  event: FoodEvent,
  truck: Truck,
  daySelection = {},
) {
  await operator.send(
    'POST',
    `/trucks/${truck.id}/participations/${event.id}/accept`,
    daySelection,
  );
}

/** Creates the festival with one truck of `operator` that has accepted. */
async function createFestivalWithTruck(
  organiser: Account,
  operator: Account,
  daySelection = {},
): Promise<FoodEvent> {
  const event = await createFestival(organiser);
  const truck = await createTruck(operator);
  await inviteTruck(organiser, event, truck);
  await acceptInvitation(operator, event, truck, daySelection);
  return event;
}

async function fetchAttendedDates(account: Account, event: FoodEvent) {
  const detail = await account.send<EventDetail>('GET', `/events/${event.id}`);
  return detail.lineup.map(entry => entry.dates);
}

async function openEventDetail(page: Page) {
  await openTab(page, 'Events');
  await getButton(page, new RegExp(`^${EVENT_NAME},`)).click();
}

async function openOrganiserEvents(page: Page) {
  await getButton(page, 'Account').click();
  await getButton(page, /^My events/).click();
}

async function openManageEvent(page: Page) {
  await openOrganiserEvents(page);
  await getButton(page, new RegExp(`^${EVENT_NAME},`)).click();
}

async function openInvitations(page: Page) {
  await openDashboard(page);
  await getButton(page, /^Event invitations/).click();
}

test('acceptance 9: an event lists an invited truck only after it accepts', async ({
  page,
  device,
  secondDevice,
  operator,
  signIn,
}) => {
  const organiser = await signIn('organiser@example.com');
  await createTruck(operator, { name: 'Bao Bus' });
  await createFestival(organiser);
  await device.launch({ account: organiser });
  await openManageEvent(page);
  await getButton(page, 'Invite trucks').click();
  await page
    .getByRole('searchbox', { name: 'Search by name or food' })
    .fill('bao');
  await page.getByRole('checkbox', { name: 'Bao Bus' }).click();
  await getButton(page, 'Invite 1 truck').click();
  await expect(page.getByRole('checkbox', { name: '1 invited' })).toBeVisible();

  await device.relaunch();
  await openEventDetail(page);
  await expect(
    page.getByRole('heading', { name: 'Line-up to come' }),
  ).toBeVisible();
  await expect(getButton(page, /^Bao Bus/)).toHaveCount(0);

  await secondDevice.launch({ account: operator });
  await openInvitations(secondDevice.page);
  await getButton(secondDevice.page, 'Accept').click();
  await getButton(secondDevice.page, 'Accept for 3 days').click();

  await expect(getButton(page, /^Bao Bus/)).toBeVisible();
});

test('an event created as a draft reaches eaters once it is published', async ({
  page,
  device,
  secondDevice,
  signIn,
}) => {
  await device.launch({ account: await signIn('organiser@example.com') });
  await openOrganiserEvents(page);
  await getButton(page, 'New event').click();
  await page.getByLabel('Name', { exact: true }).fill(EVENT_NAME);
  await pickValue(page, 'First day', FRIDAY);
  await pickValue(page, 'Last day', SUNDAY);
  await page.getByLabel('Address', { exact: true }).fill('Hauptplatz');
  await getButton(page, 'Place pin here').click();
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('Only you can see this draft')).toBeVisible();
  await secondDevice.launch();
  await openTab(secondDevice.page, 'Events');
  await expect(
    secondDevice.page.getByText(/^No upcoming events/),
  ).toBeVisible();

  await getButton(page, 'Publish event').click();

  await expect(
    getButton(
      secondDevice.page,
      /^Street Food Market, Fri 18 Jun – Sun 20 Jun/,
    ),
  ).toBeVisible();
});

test('an invitation reaches the operator by email', async ({
  request,
  operator,
  signIn,
}) => {
  const organiser = await signIn('organiser@example.com');

  await inviteTruck(
    organiser,
    await createFestival(organiser),
    await createTruck(operator),
  );

  await expect
    .poll(async () => (await listEmails(request, operator.email))[0]?.subject)
    .toBe(`Murburger is invited to ${EVENT_NAME}`);
});

test('an operator skips the day that conflicts with their schedule', async ({
  page,
  device,
  operator,
  signIn,
}) => {
  const organiser = await signIn('organiser@example.com');
  const event = await createFestival(organiser);
  const truck = await createTruck(operator);
  await createAppearance(operator, truck, {
    start: `${SATURDAY}T12:00:00+02:00`,
    end: `${SATURDAY}T14:00:00+02:00`,
  });
  await inviteTruck(organiser, event, truck);
  await device.launch({ account: operator });
  await openInvitations(page);
  await getButton(page, 'Accept').click();

  await page.getByRole('radio', { name: 'Skip this day' }).click();
  await getButton(page, 'Accept for 2 days').click();

  await expect(getButton(page, /Confirmed, Fri, Sun$/)).toBeVisible();
});

test('an organiser accepts the request of a truck for its chosen days', async ({
  page,
  device,
  secondDevice,
  operator,
  signIn,
}) => {
  const organiser = await signIn('organiser@example.com');
  const event = await createFestival(organiser);
  await createTruck(operator);
  await device.launch({ account: operator });
  await openEventDetail(page);
  await getButton(page, 'Ask to join').click();
  await page.getByRole('switch', { name: 'Fri 18 June' }).click();
  await getButton(page, 'Send request').click();
  await expect(page.getByText(/^Request sent/)).toBeVisible();
  await secondDevice.launch({ account: organiser });
  await openManageEvent(secondDevice.page);

  await getButton(secondDevice.page, 'Accept Murburger').click();

  await expect
    .poll(() => fetchAttendedDates(operator, event))
    .toEqual([[SATURDAY, SUNDAY]]);
});

test('postponing an event moves the appearances of its trucks', async ({
  page,
  device,
  operator,
  signIn,
}) => {
  const organiser = await signIn('organiser@example.com');
  const event = await createFestivalWithTruck(organiser, operator);
  await device.launch({ account: organiser });
  await openManageEvent(page);
  await getButton(page, 'Edit').click();

  await pickValue(page, 'First day', '2027-06-25');
  await getButton(page, 'Save').click();
  await getButton(page.getByRole('alertdialog'), 'Save and notify').click();

  await expect
    .poll(() => fetchAttendedDates(operator, event))
    .toEqual([['2027-06-25', '2027-06-26', '2027-06-27']]);
});

test('an event and its line-up open offline after a relaunch', async ({
  page,
  device,
  operator,
  signIn,
}) => {
  const organiser = await signIn('organiser@example.com');
  await createFestivalWithTruck(organiser, operator);
  await device.launch();
  await openTab(page, 'Events');
  await expect(getButton(page, /1 truck$/)).toBeVisible();

  await device.goOffline();
  await device.relaunch();
  await openEventDetail(page);

  await expect(getButton(page, /^Murburger/)).toBeVisible();
});

test('the dashboard counts an open invitation', async ({
  page,
  device,
  operator,
  signIn,
}) => {
  const organiser = await signIn('organiser@example.com');
  await inviteTruck(
    organiser,
    await createFestival(organiser),
    await createTruck(operator),
  );
  await device.launch({ account: operator });

  await openDashboard(page);

  await expect(getButton(page, /^Event invitations/)).toContainText('1 new');
});

test('an appearance linked in the form adds its day to the line-up', async ({
  page,
  device,
  operator,
  signIn,
}) => {
  const organiser = await signIn('organiser@example.com');
  const event = await createFestivalWithTruck(organiser, operator, {
    dates: [SUNDAY],
  });
  await device.launch({ account: operator });
  await openCalendar(page);
  await getButton(page, 'Add appearance').click();

  await getButton(page, /^Event, /).click();
  await page.getByRole('radio', { name: EVENT_NAME }).click();
  await getButton(page, `Event, ${EVENT_NAME}`).waitFor();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => fetchAttendedDates(operator, event))
    .toEqual([[FRIDAY, SUNDAY]]);
});
