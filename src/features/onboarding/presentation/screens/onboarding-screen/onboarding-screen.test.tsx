import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushTasks, renderApp } from '@tests/support/render-app';
import { type StartedApp, startServices } from '@tests/support/start-services';
import { BackHandler, Platform } from 'react-native';

import { errorMessages } from '@/core/errors/error-messages';

const FRESH_INSTALL = {
  profile: null,
  locationPermission: 'undetermined',
  notificationPermission: 'undetermined',
} as const;

async function pressControl(name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByLabelText(name));
  await flushTasks();
}

async function pickStation(name: string): Promise<void> {
  await pressControl(/^Choose a station/);
  await fireEvent.changeText(screen.getByRole('searchbox'), name);
  await flushTasks();
  await pressControl(new RegExp(`^${name}, Station`, 'i'));
}

async function passQuestions(): Promise<void> {
  await pressControl('Get started');
  for (let index = 0; index < 4; index++) await pressControl('Continue');
}

async function readStoredProfile({ devices }: StartedApp) {
  return (await startServices({ devices })).services.profileStore.getState().profile;
}

function expectHomeScreen(): void {
  expect(screen.getByText('Where to?')).toBeOnTheScreen();
}

afterEach(() => jest.restoreAllMocks());

test('the first step says that the app is unofficial and keeps the answers', async () => {
  await renderApp('/onboarding', FRESH_INSTALL);
  expect(screen.getByText('Unofficial, made by passengers')).toBeOnTheScreen();
  expect(screen.getByText('Your answers stay on your phone.')).toBeOnTheScreen();
});

test('the four answers are stored', async () => {
  const app = await renderApp('/onboarding', { profile: null });
  await pressControl('Get started');
  await pressControl(/^Yes, I ride a bike/);
  await pressControl(/^Wheelchair/);
  await pickStation('Maracanaú');
  await pickStation('Benfica');
  expect(await readStoredProfile(app)).toMatchObject({
    bike: true,
    access: 'wheelchair',
    homeStationId: 'maracanau',
    workStationId: 'benfica',
    hasCompletedOnboarding: true,
  });
});

test('Skip keeps the answers given so far', async () => {
  const app = await renderApp('/onboarding', FRESH_INSTALL);
  await pressControl('Get started');
  await pressControl(/^Yes, I ride a bike/);
  await pressControl('Skip');
  expect(await readStoredProfile(app)).toMatchObject({ bike: true, hasCompletedOnboarding: true });
});

test('the system does not ask before the rider has seen the explanation', async () => {
  const { devices } = await renderApp('/onboarding', FRESH_INSTALL);
  await passQuestions();
  expect(screen.getByText(/Your location never leaves your phone/)).toBeOnTheScreen();
  expect(devices.location.getPromptCount() + devices.notifications.getPromptCount()).toBe(0);
});

const ANSWERS = ['granted', 'denied', 'blocked', 'undetermined'] as const;

describe.each(ANSWERS)('location %s', (location) => {
  test.each(ANSWERS)('and notifications %s completes onboarding', async (notifications) => {
    const { devices, services } = await renderApp('/onboarding', FRESH_INSTALL);
    devices.location.setPromptAnswer(location);
    devices.notifications.setPromptAnswer(notifications);
    await passQuestions();
    await pressControl(location === 'undetermined' ? 'Not now' : 'Allow location');
    await pressControl(notifications === 'undetermined' ? 'Not now' : 'Allow notifications');
    expectHomeScreen();
    expect(services.permissionStore.getState()).toMatchObject({ location, notifications });
  });
});

test('a permission that the system no longer asks for has no step', async () => {
  await renderApp('/onboarding', { ...FRESH_INSTALL, locationPermission: 'blocked' });
  await passQuestions();
  expect(screen.getByLabelText('Allow notifications')).toBeOnTheScreen();
});

test('going back shows the previous answer', async () => {
  await renderApp('/onboarding', FRESH_INSTALL);
  await pressControl('Get started');
  await pressControl(/^Yes, I ride a bike/);
  await pressControl('Back');
  expect(screen.getByLabelText(/^Yes, I ride a bike/)).toBeChecked();
});

if (Platform.OS === 'android') {
  test('the system’s back action returns to the previous step', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp('/onboarding', FRESH_INSTALL);
    await pressControl('Get started');
    const handleBack = addListener.mock.lastCall![1] as () => boolean;
    await act(async () => void handleBack());
    expect(screen.getByLabelText('Get started')).toBeOnTheScreen();
  });
}

test('a failed write is reported, and Home still opens', async () => {
  const { devices } = await renderApp('/onboarding', FRESH_INSTALL);
  devices.keyValues.setFailing('setItem');
  await pressControl('Skip');
  expect(screen.getByText(errorMessages.en.storageWriteFailed)).toBeOnTheScreen();
  expectHomeScreen();
});

test('once completed, a link to it opens Home', async () => {
  await renderApp('/onboarding');
  expectHomeScreen();
});
