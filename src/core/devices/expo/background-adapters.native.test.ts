import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { expoAppLifecycle } from './expo-app-lifecycle';
import { expoBackgroundScheduler } from './expo-background-scheduler';
import { createExpoLocationProvider } from './expo-location-provider';
import { createSystemClock } from './system-clock';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const NOTICE = { title: 'Title', body: 'Body' };
const removeWatch = jest.fn();

function createLocation(timestamp, accuracy = 10) {
  return { timestamp, coords: { latitude: -3.7, longitude: -38.5, accuracy } };
}

function createFix(at, accuracy = 10) {
  return { at, lat: -3.7, lon: -38.5, accuracy };
}

function runDefinedTask(event) {
  return jest.mocked(TaskManager.defineTask).mock.lastCall[1](event);
}

function emitWatchedLocation(location) {
  library.watchPositionAsync.mock.lastCall[1](location);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  library.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  library.startLocationUpdatesAsync.mockResolvedValue();
  library.stopLocationUpdatesAsync.mockResolvedValue();
  library.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

describe('tracking', () => {
  const handler = jest.fn();
  let provider;

  beforeEach(() => {
    provider = createExpoLocationProvider();
    provider.defineTrackingTask(handler);
  });

  it('starts unfiltered high-accuracy updates in a foreground service', async () => {
    expect(await provider.startTracking(NOTICE)).toBe('background');

    expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith(
      jest.mocked(TaskManager.defineTask).mock.lastCall[0],
      expect.objectContaining({
        accuracy: Location.Accuracy.High,
        distanceInterval: 0,
        foregroundService: expect.objectContaining({ notificationTitle: NOTICE.title }),
      }),
    );
  });

  it('is unavailable without the permission', async () => {
    library.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await provider.startTracking(NOTICE)).toBe('unavailable');
  });

  it('hands the task a batch in chronological order', async () => {
    await runDefinedTask({ data: { locations: [createLocation(2000), createLocation(1000.4)] } });

    expect(handler).toHaveBeenCalledWith([createFix(1000), createFix(2000)]);
  });

  it.each([null, -1])('reports the accuracy %p as unknown', async (accuracy) => {
    await runDefinedTask({ data: { locations: [createLocation(1000, accuracy)] } });

    expect(handler).toHaveBeenCalledWith([createFix(1000, null)]);
  });

  it('runs the task without fixes for an error event', async () => {
    await runDefinedTask({ data: null, error: { code: 0, message: 'no location' } });

    expect(handler).toHaveBeenCalledWith([]);
  });

  it('settles the task when its handler hangs', async () => {
    handler.mockReturnValue(new Promise(() => {}));
    const task = runDefinedTask({ data: null });

    await jest.runAllTimersAsync();

    await expect(task).resolves.toBeUndefined();
  });

  it('tracks in the foreground when background updates are refused', async () => {
    library.startLocationUpdatesAsync.mockRejectedValue(new Error('not allowed'));

    expect(await provider.startTracking(NOTICE)).toBe('foreground');
    emitWatchedLocation(createLocation(1000));

    expect(handler).toHaveBeenCalledWith([createFix(1000)]);
  });

  it('ends foreground tracking although the task was never registered', async () => {
    library.startLocationUpdatesAsync.mockRejectedValue(new Error('not allowed'));
    library.stopLocationUpdatesAsync.mockRejectedValue(new Error('task not found'));
    await provider.startTracking(NOTICE);

    await provider.stopTracking();

    expect(removeWatch).toHaveBeenCalled();
  });
});

describe('watchPosition', () => {
  const listener = jest.fn();

  it('starts with a recent known position', async () => {
    library.getLastKnownPositionAsync.mockResolvedValue(createLocation(1000));

    createExpoLocationProvider().watchPosition(listener);
    await jest.runAllTimersAsync();

    expect(library.getLastKnownPositionAsync).toHaveBeenCalledWith({
      maxAge: 120_000,
      requiredAccuracy: 500,
    });
    expect(listener).toHaveBeenCalledWith(createFix(1000));
  });

  it('drops a known position that arrives after a new fix', async () => {
    library.getLastKnownPositionAsync.mockResolvedValue(createLocation(1000));

    createExpoLocationProvider().watchPosition(listener);
    emitWatchedLocation(createLocation(2000));
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[createFix(2000)]]);
  });

  it('removes a watch that is cancelled while it starts', async () => {
    const unsubscribe = createExpoLocationProvider().watchPosition(listener);

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(removeWatch).toHaveBeenCalled();
  });
});

describe('refresh task', () => {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

  it.each([
    ['succeeds', async () => true, Success],
    ['fails', async () => false, Failed],
    ['rejects', () => Promise.reject(new Error('rejected')), Failed],
    ['hangs', () => new Promise(() => {}), Failed],
  ])('settles when the handler %s', async (_outcome, handler, expected) => {
    expoBackgroundScheduler.defineRefreshTask(handler);
    const task = runDefinedTask({});

    await jest.runAllTimersAsync();

    expect(await task).toBe(expected);
  });

  it('is registered with an interval in minutes', async () => {
    await expoBackgroundScheduler.registerRefreshTask();

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(expect.any(String), {
      minimumInterval: 60,
    });
  });
});

it('does not report a system prompt as leaving the app', () => {
  const listener = jest.fn();
  AppState.currentState = 'active';
  expoAppLifecycle.onActiveChange(listener);
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall[1];

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) emitState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('stops the clock timer when the last listener leaves', () => {
  const listener = jest.fn();
  jest.clearAllTimers();
  const unsubscribe = createSystemClock().onTick(listener);
  jest.advanceTimersByTime(2000);

  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(2);
  expect(jest.getTimerCount()).toBe(0);
});
