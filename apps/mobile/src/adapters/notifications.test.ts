import notifee, { AlarmType, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';

import { createNotificationPresenter } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const CONTENT = {
  id: 'alert-1',
  title: 'Fish & <b>Chips',
  body: 'Opens at 11:00',
  channelName: 'Nearby trucks',
  truckId: 'truck-1',
};
const NOTIFICATION = { id: 'alert-1', data: { truckId: 'truck-1' } };
const PRESS = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

const createPending = (id, delayMs) => ({
  notification: { id },
  trigger: { timestamp: Date.now() + delayMs },
});
const emitInForeground = event =>
  notifee.onForegroundEvent.mock.lastCall[0](event);
const emitInBackground = event =>
  notifee.onBackgroundEvent.mock.lastCall[0](event);

let presenter;

async function subscribeToPresses() {
  const listener = jest.fn();
  presenter.subscribeToPresses(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getTriggerNotifications.mockResolvedValue([]);
  presenter = createNotificationPresenter();
});

describe('display', () => {
  test('passes a notification that the library accepts', async () => {
    await presenter.display(CONTENT);

    const [notification] = notifee.displayNotification.mock.lastCall;
    expect(validateNotification(notification)).toMatchObject({
      ...NOTIFICATION,
      title: 'Fish & <b>Chips',
    });
  });

  test('uses the channel that it created and opens the app on Android', async () => {
    await presenter.display(CONTENT);

    const [channel] = notifee.createChannel.mock.lastCall;
    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      channelId: channel.id,
      pressAction: { id: 'default' },
    });
  });

  test('escapes HTML on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await presenter.display(CONTENT);

    const [{ title }] = notifee.displayNotification.mock.lastCall;
    expect(title).toBe('Fish &amp; &lt;b&gt;Chips');
  });
});

describe('replaceScheduled', () => {
  test('schedules an inexact alarm that the library accepts', async () => {
    const triggerAtMs = Date.now() + 60_000;

    await presenter.replaceScheduled([{ ...CONTENT, triggerAtMs }]);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(validateTrigger(trigger)).toMatchObject({
      timestamp: triggerAtMs,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('cancels only the notifications that are no longer listed', async () => {
    notifee.getTriggerNotifications.mockResolvedValue([
      createPending('alert-1', 60_000),
      createPending('alert-2', 60_000),
    ]);

    await presenter.replaceScheduled([
      { ...CONTENT, triggerAtMs: Date.now() + 60_000 },
    ]);

    expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['alert-2']]);
  });

  test('keeps an overdue notification', async () => {
    notifee.getTriggerNotifications.mockResolvedValue([
      createPending('alert-1', -60_000),
    ]);

    await presenter.replaceScheduled([]);

    expect(notifee.cancelTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('subscribeToPresses', () => {
  test('reports a tap in the foreground', async () => {
    const listener = await subscribeToPresses();

    await emitInForeground(PRESS);

    expect(listener.mock.calls).toEqual([['truck-1']]);
  });

  test('reports a tap that came before the subscription', async () => {
    await emitInBackground(PRESS);

    const listener = await subscribeToPresses();

    expect(listener.mock.calls).toEqual([['truck-1']]);
  });

  test('reports the tap that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS.detail);

    const listener = await subscribeToPresses();

    expect(listener.mock.calls).toEqual([['truck-1']]);
  });

  test('reports the launching tap once when it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS.detail);
    const listener = await subscribeToPresses();

    await emitInForeground(PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores a delivery', async () => {
    const listener = await subscribeToPresses();

    await emitInForeground({ ...PRESS, type: EventType.DELIVERED });

    expect(listener).not.toHaveBeenCalled();
  });
});
