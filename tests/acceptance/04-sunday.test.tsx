import { screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { renderApp } from '@tests/support/render-app';

function renderSundayHome() {
  return renderApp('/', {
    now: parseInstant('2027-01-17 10:00'),
    locationPermission: 'denied',
    profile: { starredStationIds: ['maracanau'] },
  });
}

test("Home shows no service and Monday's first departure", async () => {
  await renderSundayHome();
  expect(screen.getByLabelText(/No service today; resumes Monday 05:33/)).toBeOnTheScreen();
});

test('a notification is scheduled for 18:00', async () => {
  const { devices } = await renderSundayHome();
  expect(devices.notifications.getPending()[0]).toMatchObject({
    title: 'No service today',
    body: 'Resumes Monday 05:33 (Maracanaú).',
    deliverAt: parseInstant('2027-01-17 18:00'),
  });
});
