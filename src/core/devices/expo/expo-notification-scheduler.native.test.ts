import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotificationScheduler } from './expo-notification-scheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const itOnAndroid = Platform.OS === 'android' ? it : it.skip;
const NOW = Date.parse('2027-01-12T07:19:00-03:00');
const REMINDER = {
  id: 'routine/1',
  title: 'Title',
  body: 'Body',
  channel: 'reminders',
  target: { type: 'route', href: '/itinerary' },
  deliverAt: NOW + 60_000,
};

let scheduler;

function getLastRequest() {
  return library.scheduleNotificationAsync.mock.lastCall[0];
}

/** Schedules `notification` and makes the library list it as pending. */
async function storeNotification(notification) {
  await scheduler.schedule(notification);
  const request = getLastRequest();
  library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  library.scheduleNotificationAsync.mockClear();
  return request;
}

function emitResponse(response) {
  library.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  library.getLastNotificationResponse.mockReturnValue(null);
  library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });
  library.cancelScheduledNotificationAsync.mockResolvedValue();
  scheduler = createExpoNotificationScheduler({ now: () => NOW });
});

describe('schedule', () => {
  it('uses a date trigger on the versioned channel', async () => {
    await scheduler.schedule(REMINDER);

    expect(getLastRequest().trigger).toEqual({
      type: 'date',
      date: REMINDER.deliverAt,
      channelId: 'reminders-1',
    });
  });

  it.each([-60_000, 0, 5000])('posts at once when due in %i ms', async (delayMs) => {
    await scheduler.schedule({ ...REMINDER, deliverAt: NOW + delayMs });

    expect(getLastRequest().trigger).toEqual({ channelId: 'reminders-1' });
  });

  it('cancels the pending alarm that an immediate notification replaces', async () => {
    await scheduler.schedule({ ...REMINDER, deliverAt: NOW });

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(REMINDER.id);
  });

  it('exempts a travel alert from Doze and Focus', async () => {
    await scheduler.schedule({ ...REMINDER, channel: 'travel-sound' });

    expect(getLastRequest()).toMatchObject({
      content: { interruptionLevel: 'timeSensitive', sound: 'triangle.wav' },
      trigger: { delivery: 'alarmClock' },
    });
  });

  it('keeps the vibration of a silent travel alert', async () => {
    await scheduler.schedule({ ...REMINDER, channel: 'travel-silent' });

    expect(getLastRequest().content).toMatchObject({
      sound: Platform.OS === 'ios' ? 'silence.wav' : false,
      vibrate: expect.any(Array),
    });
  });

  it('returns a rejection as an error', async () => {
    library.scheduleNotificationAsync.mockRejectedValue(new Error('rejected'));

    const result = await scheduler.schedule(REMINDER);

    expect(result.error).toEqual({ messageKey: 'notificationFailed', detail: 'rejected' });
  });

  it('runs the next operation after one that hangs', async () => {
    library.scheduleNotificationAsync.mockReturnValue(new Promise(() => {}));
    const results = Promise.all([scheduler.schedule(REMINDER), scheduler.cancel(REMINDER.id)]);

    await jest.runAllTimersAsync();

    expect((await results).map((result) => result.isOk())).toEqual([false, true]);
  });
});

describe('listPending', () => {
  it('returns a notification as it was scheduled', async () => {
    await storeNotification(REMINDER);

    expect((await scheduler.listPending()).value).toEqual([REMINDER]);
  });

  it('omits a request with an unknown payload', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'other', content: { data: null } },
    ]);

    expect((await scheduler.listPending()).value).toEqual([]);
  });

  itOnAndroid('re-arms the stored alarms once per process', async () => {
    const request = await storeNotification(REMINDER);

    await scheduler.listPending();
    await scheduler.listPending();

    expect(library.scheduleNotificationAsync.mock.calls).toEqual([[request]]);
  });

  itOnAndroid('re-arms them again when exact-alarm access is granted', async () => {
    await storeNotification(REMINDER);
    await scheduler.listPending();
    library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: true });

    await scheduler.listPending();

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  itOnAndroid('does not post a notification whose time has passed', async () => {
    await storeNotification({ ...REMINDER, deliverAt: NOW - 60_000 });

    await scheduler.listPending();

    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('getPermission', () => {
  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: true }],
    ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
    ['blocked', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s for %j', async (expected, response) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    expect(await scheduler.getPermission()).toBe(expected);
  });
});

describe('onTap', () => {
  it('reports the target of a tap', async () => {
    const request = await storeNotification(REMINDER);
    const listener = jest.fn();
    scheduler.onTap(listener);

    emitResponse({ notification: { date: NOW, request } });

    expect(listener.mock.calls).toEqual([[REMINDER.target]]);
  });

  it('reports the launching tap once when it also arrives as an event', async () => {
    const response = { notification: { date: NOW, request: await storeNotification(REMINDER) } };
    library.getLastNotificationResponse.mockReturnValue(response);
    const listener = jest.fn();

    scheduler.onTap(listener);
    emitResponse(response);

    expect(listener.mock.calls).toEqual([[REMINDER.target]]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

itOnAndroid('creates the channels with their sounds', async () => {
  await scheduler.configureChannels('pt');

  const channels = Object.fromEntries(library.setNotificationChannelAsync.mock.calls);
  expect(channels['travel-sound-1']).toMatchObject({
    name: 'Aviso de descida com som',
    sound: 'triangle.wav',
  });
  expect(channels['travel-silent-1']).toMatchObject({ sound: null, enableVibrate: true });
  // The library selects the system's sound only when the key is absent.
  expect(channels['reminders-1']).not.toHaveProperty('sound');
});
